import { createAction } from '@reduxjs/toolkit'

// The changes that reach into more than one slice.

/** `{ siteIds, boreholeIds, surveyIds }`, each optional. A deleted borehole takes its surveys with it. */
export const recordsDeleted = createAction('records/deleted', ({ siteIds = [], boreholeIds = [], surveyIds = [] }) =>
  ({ payload: { siteIds, boreholeIds, surveyIds } })
)

/** `{ survey, entries, replacesId? }` */
export const surveyAdded = createAction('records/surveyAdded')

/** `{ boreholeId, surveyId, changes, memory?, calibrationFlag? }`: the run's save effect, and the probe's flag at that time. */
export const entriesChanged = createAction('records/entriesChanged')

/** Thrown by a reducer to refuse a change. */
export class RuleError extends Error {
  /** @param {'survey-locked'|'survey-unfinished'|'record-gone'} code */
  constructor (code) {
    super(code)
    this.name = 'RuleError'
    this.code = code
  }
}

export function mustExist (record) {
  if (!record) throw new RuleError('record-gone')
  return record
}
