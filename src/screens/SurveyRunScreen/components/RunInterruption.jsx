import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectLink } from '../../../store/link'
import { Notice } from '../../../ui'
import { LostNotice } from '../../components/LinkProblems'
import { useUnits } from '../../hooks/useUnits'

/** Whatever has paused the run, with the ways to go on. */
export function RunInterruption ({ run, survey, controls }) {
  const { t } = useTranslation()
  const units = useUnits()
  const { probe, reel } = useSelector(selectLink)
  const useMarks = { label: t('run.useMarks'), onPress: () => controls.amend({ depthSource: 'marks' }) }

  if (probe.status === 'lost') return <LostNotice kinds={['probe']} />
  if (survey.depthSource === 'marks') return null
  if (reel.status === 'lost') return <LostNotice kinds={['reel']} actions={[useMarks]} />
  if (reel.status !== 'connected') {
    const connectAction = { label: t('connect.title'), onPress: controls.connect }
    return <Notice isUrgent tone="fair" title={t('run.noReel')} actions={[useMarks, connectAction]} />
  }

  return run.depthJump && (
    <Notice
      isUrgent
      tone="fair"
      title={t('depthJump.title')}
      text={t('depthJump.text', { from: units.liveLength(run.depthJump.fromM), to: units.liveLength(run.depthJump.toM) })}
      actions={[
        { label: t('setup.setReference'), onPress: () => controls.ask({ name: 'reference' }) },
        { label: t('depthJump.trust'), onPress: () => controls.send({ type: 'trust-reel' }) }
      ]}
    />
  )
}
