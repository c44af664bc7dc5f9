import { indexOfDepth } from '../survey/depths'
import { depthRows, PASSES } from '../survey/model'
import { wholeMillimetres } from '../tools/units'
import { FormatError } from './FormatError'

/**
 * @typedef {{ line: number, depthM: number, 0: object|null, 180: object|null }} FileRow One line of a file's table.
 * Each pass holds an Entry's fields other than `pass` and `depthM`, or null where the file has none.
 */

export const isWithinMillimetre = (oneM, otherM) => wholeMillimetres(Math.abs(oneM - otherM)) <= 1

export const gridDetails = ({ topDepthM, bottomDepthM, intervalM }) => ({ top: topDepthM, bottom: bottomDepthM, interval: intervalM })

/**
 * @param {FileRow[]} fileRows In any order.
 * @returns {import('../survey/model').DepthRow[]} Whatever the file lacks is a Skip with no reason.
 */
export function placeOnGrid (geometry, fileRows) {
  const rows = depthRows(geometry, [])
  const placed = new Map()

  for (const fileRow of fileRows) {
    const { line, depthM: depth } = fileRow
    const row = rows[indexOfDepth(geometry, depth)]
    if (!row || !isWithinMillimetre(row.depthM, depth)) throw new FormatError('depthOffGrid', { line, depth, ...gridDetails(geometry) })
    if (placed.has(row)) throw new FormatError('depthTwice', { firstLine: placed.get(row).line, line, depth })
    placed.set(row, fileRow)
  }

  for (const row of rows) {
    for (const pass of PASSES) row[pass] = { pass, depthM: row.depthM, ...(placed.get(row)?.[pass] ?? { skipReason: '' }) }
  }
  return rows
}
