import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { saveCertificate } from '../../../store/instruments'
import { certificateProblems } from '../../../survey'
import { localDateToday } from '../../../tools/dates'
import { Field, FormDialog, useFields } from '../../forms'

const KINDS = { calibrationDate: 'date', calibrationDue: 'date' }

export function CertificateDialog ({ info, dates, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const form = useFields(KINDS, dates, values => certificateProblems(values, localDateToday()))

  return (
    <FormDialog
      title={t('certificate.title')}
      text={t('certificate.text', { serial: info.serial })}
      form={form}
      onSave={certificate => dispatch(saveCertificate(info, certificate))}
      onClose={onClose}
    >
      {Object.keys(KINDS).map(name => (
        <Field
          key={name}
          form={form}
          name={name}
          label={t(`certificate.${name}`)}
          readOnly={Boolean(info[name])}
          hint={info[name] && t('certificate.sent')}
        />
      ))}
    </FormDialog>
  )
}
