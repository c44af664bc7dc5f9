import { hasBothPasses, PASSES } from '../../survey/model'
import { cellError, hasNoValue, readNumber } from '../cells'
import { FormatError } from '../FormatError'
import { checkNothingBeyond, isBlank, withoutFooter } from '../table'
import { DEPTH_COLUMN, DERIVED_COLUMNS, DETAIL_COLUMNS, PASS_COUNT_NAME, plainName, TILT_COLUMNS } from './layout'

const ENTRY_COLUMNS = [...TILT_COLUMNS, ...DETAIL_COLUMNS]
const REQUIRED_NAMES = [DEPTH_COLUMN.name, ...ENTRY_COLUMNS.map(column => column.name), PASS_COUNT_NAME]
const KNOWN_NAMES = [...REQUIRED_NAMES, ...DERIVED_COLUMNS.map(column => column.name)]

const DERIVED_RANGE_DEG = { min: -180, max: 180 }
// Above the rounding of the derived cells themselves, and under 0.0001 mm over a 0.5 m wheelbase.
const DERIVED_TOLERANCE_DEG = 0.00001

/**
 * @param {import('../table').TableRow[]} rows The column names, then all that follows them.
 * @returns {import('../grid').FileRow[]}
 */
export function readCsvTable ([namesRow, ...rows]) {
  const positions = columnPositions(namesRow)

  return withoutFooter(rows, positions.get(DEPTH_COLUMN.name)).map(row => {
    const { line, cells } = row
    const cellIn = name => ({ text: cells[positions.get(name)] ?? '', line, field: name })
    checkNothingBeyond(row, namesRow.cells.length)
    if (isBlank(cellIn(PASS_COUNT_NAME).text) && !isEmptied(cells, namesRow)) throw new FormatError('wrongCellCount', { line })

    const fileRow = { line, depthM: DEPTH_COLUMN.type.read(cellIn(DEPTH_COLUMN.name)) }
    for (const pass of PASSES) fileRow[pass] = readEntry(pass, cellIn, line)
    if (hasBothPasses(fileRow)) checkUnaltered(fileRow, cellIn)
    return fileRow
  })
}

function columnPositions ({ line, cells }) {
  const names = cells.map(plainName)
  const positions = new Map()
  for (const field of KNOWN_NAMES) {
    const position = names.indexOf(plainName(field))
    if (position !== names.lastIndexOf(plainName(field))) throw new FormatError('fieldTwice', { line, field })
    if (position >= 0) positions.set(field, position)
    else if (REQUIRED_NAMES.includes(field)) throw new FormatError('missingColumn', { field })
  }
  return positions
}

// Every cell is there, and all but the depth were cleared.
function isEmptied (cells, namesRow) {
  return cells.length >= namesRow.cells.length && cells.filter(text => !isBlank(text)).length === 1
}

function readEntry (pass, cellIn, line) {
  const values = {}
  for (const column of ENTRY_COLUMNS) {
    if (column.pass === pass) values[column.key] = column.type.read(cellIn(column.name))
  }
  const { skipReason, ...reading } = values
  if (reading.tiltADeg === null || reading.tiltBDeg === null) return { skipReason }
  if (!hasNoValue(skipReason)) throw new FormatError('readAndSkipped', { line, pass })
  return reading
}

// A spreadsheet saves what it shows, so a column formatted to two decimals comes back as plausible but wrong readings.
function checkUnaltered (fileRow, cellIn) {
  for (const { name, derive } of DERIVED_COLUMNS) {
    const cell = cellIn(name)
    if (hasNoValue(cell.text)) continue
    if (Math.abs(readNumber(cell, DERIVED_RANGE_DEG) - derive(fileRow)) > DERIVED_TOLERANCE_DEG) throw cellError('readingsAltered', cell)
  }
}
