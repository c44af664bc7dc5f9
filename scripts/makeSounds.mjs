// Writes the cue sounds. The tones lie at 1.3-3.2 kHz, where phone speakers are loudest and hearing is keenest,
// and each cue has its own rhythm, so that it can be told apart through wind.
import { writeFileSync } from 'node:fs'

const FOLDERS = ['assets/sounds', 'android/app/src/main/res/raw']
const SAMPLE_RATE = 22050
const FADE_MS = 6
const PEAK = 0.9 * 0x7fff

const tone = (hz, ms) => ({ hz, ms })
const rest = ms => tone(0, ms)

const CUES = {
  saved: [tone(2093, 90), tone(3136, 200)],
  attention: [tone(1865, 130), tone(1319, 170), rest(110), tone(1865, 130), tone(1319, 170)],
  finished: [tone(1568, 140), rest(30), tone(2093, 140), rest(30), tone(2637, 140), rest(30), tone(3136, 480)]
}

const samplesIn = ms => Math.round(ms * SAMPLE_RATE / 1000)

function render ({ hz, ms }) {
  const length = samplesIn(ms)
  return Array.from({ length }, (_, index) => {
    const fade = Math.min(1, Math.min(index, length - 1 - index) / samplesIn(FADE_MS))
    return Math.round(PEAK * fade * Math.sin(2 * Math.PI * hz * index / SAMPLE_RATE))
  })
}

/** 16-bit mono PCM. */
function toWav (samples) {
  const wav = Buffer.alloc(44 + samples.length * 2)
  wav.write('RIFF', 0)
  wav.writeUInt32LE(wav.length - 8, 4)
  wav.write('WAVEfmt ', 8)
  wav.writeUInt32LE(16, 16)
  wav.writeUInt16LE(1, 20)
  wav.writeUInt16LE(1, 22)
  wav.writeUInt32LE(SAMPLE_RATE, 24)
  wav.writeUInt32LE(SAMPLE_RATE * 2, 28)
  wav.writeUInt16LE(2, 32)
  wav.writeUInt16LE(16, 34)
  wav.write('data', 36)
  wav.writeUInt32LE(samples.length * 2, 40)
  samples.forEach((sample, index) => wav.writeInt16LE(sample, 44 + index * 2))
  return wav
}

for (const [cue, notes] of Object.entries(CUES)) {
  // A sleeping speaker swallows the first moments, so each cue opens with silence.
  const wav = toWav([rest(60), ...notes].flatMap(render))
  FOLDERS.forEach(folder => writeFileSync(new URL(`../${folder}/cue_${cue}.wav`, import.meta.url), wav))
}
