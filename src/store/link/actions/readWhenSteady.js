import { addSample, EMPTY_WINDOW, measureWhenSteady, stabilityLevel } from '../../../survey'
import { selectApp } from '../../app'
import { selectSettings } from '../../settings'

/**
 * One reading outside a survey, taken as soon as the probe is steady.
 * Resolves with `{ reading }`, or with `{ voided }` saying why there is none.
 */
export const readWhenSteady = onStability => (_dispatch, getState, { feed }) => new Promise(resolve => {
  const thresholds = selectSettings(getState())
  let window = EMPTY_WINDOW

  function judge (event) {
    if (event.type === 'silence' && event.kind === 'probe') return { voided: 'gap' }
    if (event.type !== 'sample') return null
    if (!selectApp(getState()).isForeground) return { voided: 'background' }

    window = addSample(window, event)
    if (window.fault) return { voided: window.fault }
    onStability(stabilityLevel(window, thresholds))

    const measurement = measureWhenSteady(window, thresholds)
    if (!measurement) return null
    // Noise is one of the things being measured, but a probe on the move says nothing about itself.
    return measurement.cause === 'moved' ? { voided: 'moving' } : { reading: measurement.values }
  }

  const unsubscribe = feed.subscribe(event => {
    const result = judge(event)
    if (!result) return
    unsubscribe()
    resolve(result)
  })
})
