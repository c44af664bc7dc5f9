const MOST_DEPTHS_NAMED = 12

/** What goes with a deleted site or borehole. */
export function describeLoss (t, { surveyCount, unexportedCount }) {
  if (surveyCount === 0) return t('deletion.noSurveys')
  const exported = unexportedCount === 0
    ? t('deletion.allExported', { count: surveyCount })
    : t('deletion.unexported', { count: unexportedCount })
  return `${t('deletion.surveys', { count: surveyCount })} ${exported} ${t('deletion.final')}`
}

export function describeGeometry (t, units, { topDepthM, bottomDepthM, intervalM }) {
  return t('common.geometry', { top: units.length(topDepthM), bottom: units.length(bottomDepthM), interval: units.length(intervalM) })
}

/** Depths from the top down. In a long list, neighbours no more than `stepM` apart are given as a range. */
export function describeDepths (t, units, depthsM, stepM) {
  const sorted = [...depthsM].sort((a, b) => a - b)
  if (sorted.length <= MOST_DEPTHS_NAMED) return sorted.map(units.length).join(', ')

  const runs = []
  for (const depthM of sorted) {
    if (depthM - runs.at(-1)?.to < stepM * 1.01) runs.at(-1).to = depthM
    else runs.push({ from: depthM, to: depthM })
  }
  return runs
    .map(({ from, to }) => from === to ? units.length(from) : t('common.range', { from: units.length(from), to: units.length(to) }))
    .join(', ')
}

export function describeReference (t, units, { markDepthM, offsetM }) {
  return t('setup.reference', { offset: units.signedLength(offsetM), mark: units.length(markDepthM) })
}

export function describeVerdict (t, { daysLeft, reason }) {
  if (reason) return t(`calibration.unknown.${reason}`)
  return t(daysLeft < 0 ? 'calibration.overdue' : 'calibration.daysLeft', { count: Math.abs(daysLeft) })
}
