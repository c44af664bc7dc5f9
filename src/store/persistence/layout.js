import { PASSES } from '../../survey'

// Which branch of the records is which stored row. Changing any of it needs a new format version and a migration.

export const FORMAT = { version: 1 }
export const FORMAT_KEY = 'format'

/** Read at start. */
export const CATALOG_BRANCHES = ['settings', 'sites', 'boreholes', 'instruments', 'deleted']

/** Keyed by id, and read only while something holds them. */
export const ON_DEMAND_BRANCHES = ['surveys', 'readings', 'zeroChecks']

export const catalogKey = branch => `catalog/${branch}`
export const surveysKey = boreholeId => `surveys/${boreholeId}`
export const zeroChecksKey = probeId => `zeroChecks/${probeId}`
export const blockKey = (boreholeId, surveyId, pass, block) => `readings/${boreholeId}/${surveyId}/${pass}/${block}`

/** A key names every record that owns its row, so a deleted record's rows can be found without reading any. */
export const ownersOf = key => key.split(/[/#]/)

/** @returns {Map<string, object>} Every row that is in memory. */
export function rowsOf (records) {
  const rows = new Map([[FORMAT_KEY, FORMAT], ...CATALOG_BRANCHES.map(branch => [catalogKey(branch), records[branch]])])
  for (const [boreholeId, surveys] of Object.entries(records.surveys)) rows.set(surveysKey(boreholeId), surveys)
  for (const [probeId, checks] of Object.entries(records.zeroChecks)) rows.set(zeroChecksKey(probeId), checks)

  for (const [surveyId, readings] of Object.entries(records.readings)) {
    for (const pass of PASSES) {
      readings[pass].forEach((entries, block) => entries && rows.set(blockKey(readings.boreholeId, surveyId, pass, block), entries))
    }
  }
  return rows
}
