import { createLiveValue } from '../tools/emitter'
import { LinkError } from './probeLink'

const UNSETTLED_STATES = ['Unknown', 'Resetting']
const STATE_PROBLEMS = { PoweredOn: null, PoweredOff: 'bluetooth-off', Unauthorized: 'permission-blocked', Unsupported: 'unsupported' }

/**
 * Knows whether the phone may and can use Bluetooth. `ready()` resolves with the BLE manager or rejects with the problem.
 * `onProblem` hears what `ready()` finds wrong and every switch of the radio, with null when it comes on.
 */
export function createRadio ({ createManager, permission, onProblem }) {
  const power = createLiveValue('Unknown')
  let manager = null
  let isBlocked = false

  async function permissionProblem (mayPrompt) {
    const answer = await (mayPrompt ? permission.request() : permission.check())
    // Android admits to "blocked" only when asked, so a later quiet check must not soften it.
    isBlocked = answer === 'blocked' || (isBlocked && !mayPrompt && answer === 'denied')
    if (answer === 'granted') return null
    return isBlocked ? 'permission-blocked' : 'permission-denied'
  }

  // Creating the manager raises iOS's permission prompt, so it waits until Bluetooth is wanted.
  function startManager () {
    manager = createManager()
    manager.onStateChange(state => {
      power.set(state)
      if (!UNSETTLED_STATES.includes(state)) onProblem(STATE_PROBLEMS[state])
    }, true)
  }

  async function powerProblem () {
    if (!manager) startManager()
    while (UNSETTLED_STATES.includes(power.get())) {
      await new Promise(resolve => {
        const unsubscribe = power.subscribe(() => resolve(unsubscribe()))
      })
    }
    return STATE_PROBLEMS[power.get()]
  }

  return {
    async ready ({ mayPrompt }) {
      const problem = await permissionProblem(mayPrompt) ?? await powerProblem()
      if (!problem) return manager
      onProblem(problem)
      throw new LinkError(problem)
    }
  }
}
