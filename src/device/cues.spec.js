import { existsSync } from 'node:fs'
import { basename, join } from 'node:path'
import { Vibration } from 'react-native'
import Sound from 'react-native-sound'

import { runAs } from '../../test/phoneSystems'
import { createCues } from './cues'

jest.mock('react-native-sound', () => class FakeSound {
  static MAIN_BUNDLE = '/Keyway.app'
  static playing = new Set()

  constructor (name, folder) {
    this.play = () => FakeSound.playing.add(`${folder}/${name}`)
    this.stop = () => FakeSound.playing.delete(`${folder}/${name}`)
  }
})

const CUES = ['saved', 'attention', 'finished']

beforeEach(() => {
  Sound.playing.clear()
  jest.clearAllMocks()
})

it('plays one bundled sound at a time', () => {
  const cues = createCues()
  for (const cue of CUES) {
    cues.play(cue)
    const playing = [...Sound.playing]
    expect(playing).toEqual([`/Keyway.app/cue_${cue}.wav`])
    expect(existsSync(join(__dirname, '../../assets/sounds', basename(playing[0])))).toBe(true)
  }
})

it.each([
  ['Android 15', pattern => pattern.length / 2],
  ['iOS', pattern => 1 + pattern.slice(1).filter(betweenStartsMs => betweenStartsMs > 400).length]
])('gives the cues one, two and three separate buzzes on %s', (system, countBuzzes) => {
  runAs(system)
  CUES.forEach(createCues().play)
  expect(Vibration.vibrate.mock.calls.map(([pattern]) => countBuzzes(pattern))).toEqual([1, 2, 3])
})
