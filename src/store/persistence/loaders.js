import { depthCount, indexOfDepth, isSkip, PASSES, statusFromEntries } from '../../survey'
import { BLOCK_SIZE, emptyReadings, entriesOf } from '../records/readingBlocks'
import { blockKey, surveysKey, zeroChecksKey } from './layout'
import { StorageError } from './storageError'

/**
 * @typedef {{ boreholeId?: string, surveyIds?: string[], probeId?: string }} Needs
 * A borehole's survey headers, the readings of some of its surveys, a probe's zero checks.
 */

/** The on-demand branches behind `needs`, in loading order. `read` resolves with null for a record that has been deleted. */
export function loadersFor ({ boreholeId, surveyIds = [], probeId }) {
  return [
    boreholeId && { branch: 'surveys', id: boreholeId, read: (rowStore, records) => readSurveys(rowStore, records.boreholes[boreholeId]) },
    probeId && { branch: 'zeroChecks', id: probeId, read: rowStore => readZeroChecks(rowStore, probeId) },
    ...surveyIds.map(id => ({
      branch: 'readings', id, read: (rowStore, records) => readReadings(rowStore, records.surveys[boreholeId]?.[id])
    }))
  ].filter(Boolean)
}

function unlessDamaged (value, isWhole) {
  if (!isWhole) throw new StorageError('damaged')
  return value
}

async function readSurveys (rowStore, borehole) {
  if (!borehole) return null
  const surveys = (await rowStore.read([surveysKey(borehole.id)]))[0] ?? {}
  const sound = Object.entries(surveys).filter(([id, survey]) => survey?.id === id)
  return unlessDamaged(surveys, !Array.isArray(surveys) && sound.length === borehole.summary.surveyCount)
}

async function readZeroChecks (rowStore, probeId) {
  const checks = (await rowStore.read([zeroChecksKey(probeId)]))[0] ?? []
  return unlessDamaged(checks, Array.isArray(checks))
}

async function readReadings (rowStore, survey) {
  if (!survey) return null
  const readings = emptyReadings(survey)
  for (const pass of PASSES) {
    const blocks = await rowStore.read(readings[pass].map((_, block) => blockKey(survey.boreholeId, survey.id, pass, block)))
    readings[pass] = unlessDamaged(blocks, blocks.every((entries, block) => entries === null || isSoundBlock(entries, survey, pass, block)))
  }
  // A lost block reads as an empty one, which only the survey's status can give away.
  const expectedStatus = survey.status === 'complete' ? 'review' : survey.status
  return unlessDamaged(readings, statusFromEntries(survey, entriesOf(readings)) === expectedStatus)
}

function isSoundBlock (entries, survey, pass, block) {
  const isSound = (entry, index) => entry.pass === pass && index < depthCount(survey) && indexOfDepth(survey, entry.depthM) === index &&
    (isSkip(entry) || (Number.isFinite(entry.tiltADeg) && Number.isFinite(entry.tiltBDeg)))
  return Array.isArray(entries) && entries.every((entry, slot) => entry === null || isSound(entry, block * BLOCK_SIZE + slot))
}
