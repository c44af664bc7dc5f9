import { Buffer } from 'buffer'

import { parseJson } from '../tools/json'
import { readMessage } from './messages'
import { MAX_LINE_BYTES } from './profile'

const LINE_FEED = 0x0a

export function decodeMessage (bytes, kind) {
  return bytes.length > MAX_LINE_BYTES ? null : readMessage(parseJson(Buffer.from(bytes).toString('utf8')), kind)
}

/**
 * Reads one connection's packets, however they are cut. A bad line costs only itself.
 * @returns {(packet: Uint8Array) => object[]} The messages that the packet completes.
 */
export function createStreamDecoder (kind) {
  let line = []

  return packet => {
    const messages = []
    for (const byte of packet) {
      if (byte === LINE_FEED) {
        messages.push(decodeMessage(line, kind))
        line = []
      } else if (line.length <= MAX_LINE_BYTES) {
        // One byte past the limit marks the line as oversized; the rest of it is not kept.
        line.push(byte)
      }
    }
    return messages.filter(Boolean)
  }
}
