import { useTranslation } from 'react-i18next'

import { indexOfDepth, isReading } from '../../../survey'
import { ActionMenu, ConfirmDialog, Dialog } from '../../../ui'
import { DepthDialog } from '../../components/DepthDialog'
import { DepthReferenceDialog } from '../../components/DepthReferenceDialog'
import { ModeChoice } from './ModeChoice'
import { BlockageDialog, SkipDialog } from './skipDialogs'

/** The dialog for the question that `controls.ask` has put, if any. */
export function RunDialogs ({ run, record: { survey, rows }, controls }) {
  const { t } = useTranslation()
  const { question, ask, send, amend } = controls
  const onClose = () => ask(null)
  const { pass } = run.target

  async function saveReference (depthReference) {
    const isSaved = await amend({ depthReference })
    if (isSaved) send({ type: 'trust-reel' })
    return isSaved
  }

  switch (question?.name) {
    case 'menu':
      return <ActionMenu title={t('run.menu')} actions={menuActions(t, run, survey, controls)} onClose={onClose} />
    case 'mode':
      return <Dialog title={t('mode.title')} closeLabel={t('common.done')} onClose={onClose}><ModeChoice /></Dialog>
    case 'skip':
      return <SkipDialog depthM={run.targetDepthM} send={send} onClose={onClose} />
    case 'blockage':
      return <BlockageDialog survey={survey} index={run.target.index} send={send} onClose={onClose} />
    case 'reference':
      return (
        <DepthReferenceDialog
          reference={survey.depthReference}
          bottomDepthM={survey.bottomDepthM}
          onSave={saveReference}
          onClose={onClose}
        />
      )
    case 'entry':
      return (
        <DepthDialog
          entries={[question.entry]}
          onRetake={entry => send({ type: 'revisit', pass: entry.pass, index: indexOfDepth(survey, entry.depthM) })}
          onClose={onClose}
        />
      )
    case 'poor':
      return (
        <ConfirmDialog
          title={t('poor.title')}
          text={t('poor.text')}
          label={t('poor.confirm')}
          onConfirm={() => send({ type: 'accept', confirmed: true })}
          onClose={onClose}
        />
      )
    case 'restart':
      return (
        <ConfirmDialog
          kind="danger"
          title={t('restart.title', { pass })}
          text={t('restart.text', { count: rows.filter(row => isReading(row[pass])).length })}
          label={t('restart.confirm')}
          onConfirm={() => send({ type: 'restart', pass })}
          onClose={onClose}
        />
      )
    default:
      return null
  }
}

function menuActions (t, run, survey, { ask, amend, connect }) {
  const asking = (icon, label, name) => ({ icon, label, onPress: () => ask({ name }) })
  const usesReel = survey.depthSource === 'reel'
  return [
    asking('gesture-tap', t('mode.title'), 'mode'),
    !run.isRevisit && asking('debug-step-over', t('skip.action'), 'skip'),
    !run.isRevisit && asking('arrow-expand-up', t('blockage.title'), 'blockage'),
    usesReel && asking('crosshairs', t('setup.setReference'), 'reference'),
    {
      icon: 'tape-measure',
      label: t(usesReel ? 'run.useMarks' : 'run.useReel'),
      onPress: () => amend({ depthSource: usesReel ? 'marks' : 'reel' })
    },
    asking('restart', t('warning.remedy.restart'), 'restart'),
    { icon: 'bluetooth', label: t('run.instruments'), onPress: connect }
  ]
}
