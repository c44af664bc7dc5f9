import fc from 'fast-check'

import { createStreamDecoder, decodeMessage } from './streamDecoder'

const SAMPLE = { type: 'sample', tiltADeg: 0.8123, tiltBDeg: -0.221, tempC: 11.4, t: 1719830400123 }
const INFO = {
  type: 'info',
  kind: 'probe',
  serial: 'PRB-0421',
  model: 'MEMS-2',
  firmware: '2.1',
  wheelbaseM: 0.5,
  calibrationDate: '2025-09-01',
  calibrationDue: '2026-09-01'
}

const encodeLines = messages => Buffer.from(messages.map(message => `${JSON.stringify(message)}\n`).join(''))
const decodePackets = packets => packets.flatMap(createStreamDecoder('probe'))

function splitIntoPackets (bytes, packetSizes) {
  const packets = []
  for (let offset = 0; offset < bytes.length; offset += packets.at(-1).length) {
    packets.push(bytes.subarray(offset, offset + packetSizes[packets.length % packetSizes.length]))
  }
  return packets
}

describe('createStreamDecoder', () => {
  const tiltArbitrary = fc.integer({ min: -900000, max: 900000 }).map(value => value / 10000)
  const messageArbitrary = fc.oneof(
    fc.record({ tiltADeg: tiltArbitrary, tiltBDeg: tiltArbitrary, t: fc.nat() }).map(fields => ({ ...SAMPLE, ...fields })),
    fc.constant({ ...INFO, model: 'Sonde-Ü 測 🛠' })
  )
  const packetSizesArbitrary = fc.array(fc.integer({ min: 1, max: 244 }), { minLength: 1 })

  it('returns the same messages for any packet boundaries', () => {
    fc.assert(fc.property(fc.array(messageArbitrary), packetSizesArbitrary, (messages, packetSizes) => {
      expect(decodePackets(splitIntoPackets(encodeLines(messages), packetSizes))).toEqual(messages)
    }))
  })

  it('ignores random bytes and reads the next line', () => {
    fc.assert(fc.property(fc.uint8Array({ maxLength: 2000, size: 'max' }), packetSizesArbitrary, (randomBytes, packetSizes) => {
      const bytes = Buffer.concat([randomBytes, Buffer.from('\n'), encodeLines([SAMPLE])])
      expect(decodePackets(splitIntoPackets(bytes, packetSizes))).toEqual([SAMPLE])
    }))
  })

  it('accepts CRLF line endings', () => {
    expect(decodePackets([Buffer.from(`${JSON.stringify(SAMPLE)}\r\n`)])).toEqual([SAMPLE])
  })

  it('drops unknown fields', () => {
    expect(decodePackets([encodeLines([{ ...SAMPLE, battery: 80 }])])).toEqual([SAMPLE])
  })

  it.each([[512, 1], [513, 0]])('decodes a line of %d bytes into %d messages', (byteCount, messageCount) => {
    expect(decodePackets([Buffer.from(`${JSON.stringify(SAMPLE).padEnd(byteCount)}\n`)])).toHaveLength(messageCount)
  })

  it.each([
    ['a tilt beyond 90°', { ...SAMPLE, tiltADeg: 90.1 }],
    ['a tilt sent as a string', { ...SAMPLE, tiltBDeg: '0.2' }],
    ['a null temperature', { ...SAMPLE, tempC: null }],
    ['a negative timestamp', { ...SAMPLE, t: -1 }],
    ['an unknown type', { type: 'battery', percent: 80 }],
    ['a depth from a probe', { type: 'depth', depthM: 3 }],
    ['an array', [1, 2]],
    ['null', null]
  ])('ignores %s and reads the next line', (_, invalidMessage) => {
    expect(decodePackets([encodeLines([invalidMessage, SAMPLE])])).toEqual([SAMPLE])
  })
})

describe('decodeMessage for info', () => {
  const decodeInfo = overrides => decodeMessage(encodeLines([{ ...INFO, ...overrides }]), 'probe')

  it('returns null without a serial', () => {
    expect(decodeInfo({ serial: ' ' })).toBeNull()
  })

  it('replaces an invalid date with null', () => {
    expect(decodeInfo({ calibrationDue: '09/01/2026' }).calibrationDue).toBeNull()
  })

  it('takes the date of an ISO timestamp as written', () => {
    expect(decodeInfo({ calibrationDue: '2026-09-01T00:00:00Z' }).calibrationDue).toBe('2026-09-01')
  })
})
