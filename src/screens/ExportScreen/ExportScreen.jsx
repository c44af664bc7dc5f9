import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { surveyFileName } from '../../formats'
import { selectBorehole } from '../../store/boreholes'
import { selectSite } from '../../store/sites'
import { exportSurvey, markExported } from '../../store/surveys'
import { formatDateTime } from '../../tools/dates'
import { Button, Card, ConfirmDialog, Facts, ListRow, Notice, Row, Section, Segmented } from '../../ui'
import { Screen } from '../components/Screen'
import { SurveyLoader } from '../components/SurveyLoader'
import { ExportResult } from './components/ExportResult'

const FORMAT_CHOICES = { csv: ['csv'], gkn: ['gkn'], both: ['csv', 'gkn'] }

export function ExportScreen ({ route }) {
  const { t } = useTranslation()
  return <SurveyLoader title={t('export.title')} {...route.params} component={Export} />
}

function Export ({ titles, record }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { survey } = record
  const borehole = useSelector(state => selectBorehole(state, survey.boreholeId))
  const site = useSelector(state => selectSite(state, borehole.siteId))
  const [choice, setChoice] = useState('csv')
  const [result, setResult] = useState(null)
  const formats = FORMAT_CHOICES[choice]

  const sendTo = destination => () => {
    const about = { site: site.name, borehole: borehole.code, date: formatDateTime(survey.startedAt) }
    setResult(null)
    const request = { formats, destination, subject: t('export.subject', about), message: t('export.message', about) }
    return dispatch(exportSurvey(record, request)).then(setResult, error => setResult({ outcome: 'failed', error }))
  }

  const footer = (
    <>
      <Row wrap>
        <Button grow kind="secondary" label={t('export.folder')} onPress={sendTo('folder')} />
        <Button grow kind="secondary" label={t('export.otherApp')} onPress={sendTo('other-app')} />
      </Row>
      <Button icon="email-outline" label={t('export.email')} onPress={sendTo('email')} />
    </>
  )

  return (
    <Screen {...titles} footer={footer} scrolls>
      {result && <ExportResult result={result} />}
      {survey.status !== 'complete' && <Notice text={t('export.unfinished')} />}

      <Section title={t('export.files')}>
        <Segmented
          label={t('export.files')}
          options={Object.keys(FORMAT_CHOICES).map(value => ({ value, label: t(`export.choices.${value}`) }))}
          value={choice}
          onChange={setChoice}
        />
        <Card flush>
          {formats.map(format => (
            <ListRow key={format} title={surveyFileName({ site, borehole, survey }, format)} description={t(`export.about.${format}`)} />
          ))}
        </Card>
      </Section>

      <Facts facts={[[t('details.exportedAt'), survey.exportedAt ? formatDateTime(survey.exportedAt) : t('export.never')]]} />
      {survey.changedSinceExport && <Notice tone="fair" text={t('export.changedSince')} />}

      {result?.outcome === 'unsure' && (
        <ConfirmDialog
          title={t('export.unsure.title')}
          text={t('export.unsure.text')}
          label={t('export.unsure.yes')}
          closeLabel={t('export.unsure.no')}
          onConfirm={() => dispatch(markExported(survey))}
          onClose={() => setResult(null)}
        />
      )}
    </Screen>
  )
}
