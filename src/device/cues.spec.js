import { existsSync } from 'node:fs'
import { basename, join } from 'node:path'
import { Vibration } from 'react-native'
import Sound from 'react-native-sound'

import { runAs } from '../../test/phoneSystems'
import { createCues } from './cues'

jest.mock('react-native-sound', () => class FakeSound {
  static MAIN_BUNDLE = '/Keyway.app'
  static loaded = new Set()

  constructor (name, folder, onLoad) {
    this.path = `${folder}/${name}`
    setTimeout(() => {
      FakeSound.loaded.add(this)
      onLoad(null)
    }, 10)
  }

  play (onEnd) {
    this.isPlaying = true
    setTimeout(onEnd, 500)
  }

  release () {
    FakeSound.loaded.delete(this)
  }
})

const CUES = ['saved', 'attention', 'finished']
const playing = () => [...Sound.loaded].filter(sound => sound.isPlaying).map(sound => sound.path)

jest.useFakeTimers()

beforeEach(() => {
  Sound.loaded.clear()
  jest.clearAllTimers()
  jest.clearAllMocks()
})

it.each(CUES)('plays the bundled sound for %s, then unloads it', cue => {
  createCues().play(cue)
  jest.advanceTimersByTime(100)
  expect(playing()).toEqual([`/Keyway.app/cue_${cue}.wav`])
  expect(existsSync(join(__dirname, '../../assets/sounds', basename(playing()[0])))).toBe(true)

  jest.runAllTimers()
  expect(Sound.loaded.size).toBe(0)
})

it.each([['loading', 0], ['playing', 100]])('cuts off a cue that is still %s', (_, afterMs) => {
  const cues = createCues()
  cues.play('saved')
  jest.advanceTimersByTime(afterMs)
  cues.play('finished')
  jest.advanceTimersByTime(100)
  expect(playing()).toEqual(['/Keyway.app/cue_finished.wav'])
  expect(Sound.loaded.size).toBe(1)
})

it.each([
  ['Android 15', pattern => pattern.length / 2],
  ['iOS', pattern => 1 + pattern.slice(1).filter(betweenStartsMs => betweenStartsMs > 400).length]
])('gives the cues one, two and three separate buzzes on %s', (system, countBuzzes) => {
  runAs(system)
  CUES.forEach(createCues().play)
  expect(Vibration.vibrate.mock.calls.map(([pattern]) => countBuzzes(pattern))).toEqual([1, 2, 3])
})
