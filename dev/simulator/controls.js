import { createLiveValue } from '../../src/tools/emitter'

/** Everything that can be staged, by panel section: `name: [label, choices]`. The first choice is the default. */
export const CONTROL_SECTIONS = {
  Cable: {
    cable: ['Worked by', { simulator: 'The simulator', hand: 'You' }],
    mistake: ['Mistake', {
      none: 'None',
      'not-turned': 'Forget to turn',
      'wrong-groove': 'Use the next groove',
      'missed-mark': 'Slip by one mark',
      grit: 'Grit under a wheel'
    }]
  },
  Instruments: {
    signal: ['Signal', {
      clean: 'Clean',
      noisy: 'Noisy (σ 0.02°)',
      rough: 'Rough (σ 0.005°)',
      creeping: 'Creeping',
      spiky: 'Spikes',
      gappy: 'Gaps',
      sparse: 'Only 10 a second',
      frozen: 'Clock stands still'
    }],
    probe: ['Probe link', {
      on: 'In range',
      away: 'Out of range',
      silent: 'Goes silent',
      swapped: 'Answers as another serial',
      renamed: 'Has a new device id',
      foreign: 'Lacks the profile'
    }],
    reel: ['Reel link', { on: 'In range', away: 'Out of range', silent: 'Goes silent', stuck: 'Encoder stuck' }],
    spare: ['Spare probe', { off: 'Switched off', on: 'Switched on (2 ft)' }],
    calibration: ['Probe’s dates', {
      valid: 'In date',
      soon: '10 days to go',
      expired: 'Ran out yesterday',
      none: 'Not sent',
      fresh: 'Renewed'
    }],
    bias: ['Probe’s bias', { usual: 'Small', shifted: 'Shifted', high: 'High', dropped: 'After a fall' }],
    packets: ['Packets', { whole: 'One a message', small: '20 bytes', merged: 'Merged', garbage: 'With garbage' }],
    connects: ['Connects', { reliable: 'First time', flaky: 'After error 133' }]
  },
  Phone: {
    bluetooth: ['Radio', { on: 'On', off: 'Off', unsupported: 'None fitted' }],
    permission: ['Permission', { granted: 'Granted', denied: 'Denied', blocked: 'Blocked' }],
    location: ['Location', { on: 'On', off: 'Off' }],
    storage: ['Storage', { working: 'Working', full: 'Full', unreadable: 'Unreadable' }],
    sharing: ['Hand-off', { working: 'Works', cancelled: 'User backs out', unsure: 'App doesn’t say', failing: 'Write fails' }]
  }
}

/** A live value of every control's choice, with `change(choices)`. */
export function createControls (chosen = {}) {
  const all = Object.values(CONTROL_SECTIONS).flatMap(Object.entries)
  const controls = createLiveValue(Object.fromEntries(
    all.map(([name, [, choices]]) => [name, chosen[name] in choices ? chosen[name] : Object.keys(choices)[0]])
  ))
  return { ...controls, change: choices => controls.set({ ...controls.get(), ...choices }) }
}
