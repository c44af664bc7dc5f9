import { useTranslation } from 'react-i18next'

import { formatDate, formatDateTime } from '../../../tools/dates'
import { Card, Facts, Section, Text } from '../../../ui'
import { describeGeometry, describeReference } from '../../components/wording'
import { useUnits } from '../../hooks/useUnits'

export function SurveyDetails ({ survey }) {
  const { t } = useTranslation()
  const units = useUnits()
  const due = survey.calibrationDue && formatDate(survey.calibrationDue)

  return (
    <>
      <Card>
        <Facts
          facts={[
            [t('kind.probe'), survey.probeSerial],
            [t('kind.reel'), survey.reelSerial],
            [t('details.operator'), survey.operator],
            [t('details.calibration'), t(`calibration.verdict.${survey.calibrationFlag}`)],
            [t('calibration.date'), survey.calibrationDate && formatDate(survey.calibrationDate)],
            [t('calibration.due'), due && survey.calibrationTyped ? t('calibration.typed', { date: due }) : due],
            [t('boreholeFields.wheelbaseM'), units.length(survey.wheelbaseM)],
            [t('boreholeFields.a0AzimuthDeg'), `${survey.a0AzimuthDeg}°`]
          ]}
        />
        <Facts facts={[[t('borehole.depths'), describeGeometry(t, units, survey)]]} />
        {survey.depthReference && <Text variant="bodyMedium" tone="muted">{describeReference(t, units, survey.depthReference)}</Text>}
        <Facts
          facts={[
            [t('details.completedAt'), survey.completedAt && formatDateTime(survey.completedAt)],
            [t('details.exportedAt'), survey.exportedAt && formatDateTime(survey.exportedAt)]
          ]}
        />
      </Card>
      <Section title={t('common.notes')}>
        <Text tone={survey.notes ? 'normal' : 'muted'}>{survey.notes || t('details.noNotes')}</Text>
      </Section>
    </>
  )
}
