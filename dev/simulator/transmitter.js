import { Buffer } from 'buffer'

const GARBAGE = [
  '{"type":"sample","tiltADeg":0.5',
  '{"type":"battery","percent":80}',
  '{"type":"sample","tiltADeg":412,"tiltBDeg":0,"tempC":11,"t":1}',
  '{"type":"depth","depthM":"deep"}',
  '\u0000\u00ff not JSON',
  `{"type":"depth","depthM":3,"padding":"${'x'.repeat(900)}"}`
]

/** An instrument's side of one subscription: turns messages into base64 packets for `notify`, cut as the controls say. */
export function createTransmitter (controls, notify) {
  let waiting = Buffer.alloc(0)
  let sentCount = 0

  return message => {
    const { packets } = controls.get()
    const junk = packets === 'garbage' ? `${GARBAGE[sentCount % GARBAGE.length]}\n` : ''
    waiting = Buffer.concat([waiting, Buffer.from(`${junk}${JSON.stringify(message)}\n`)])
    sentCount++

    const size = packets === 'small' ? 20 : 182
    const fewest = packets === 'merged' && message.type === 'sample' ? size : 1
    while (waiting.length >= fewest) {
      const packet = waiting.toString('base64', 0, size)
      waiting = waiting.slice(size)
      notify(packet)
    }
  }
}
