import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectLink } from '../../../store/link'
import { useStyles, useTheme } from '../../../styles'
import { Icon, Row, Text } from '../../../ui'

export function LinkMarks ({ usesReel }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles(buildStyles)
  const link = useSelector(selectLink)

  return (
    <Row gap={1.25}>
      {(usesReel ? ['probe', 'reel'] : ['probe']).map(kind => (
        <Row key={kind} gap={0.4} accessible role="img" aria-label={`${t(`kind.${kind}`)}: ${t(`linkStatus.${link[kind].status}`)}`}>
          <Text variant="labelMedium" style={styles.label}>{t(`kind.${kind}`)}</Text>
          <Icon name={link[kind].status === 'connected' ? 'check-bold' : 'alert'} size={16} color={colors.onBar} />
        </Row>
      ))}
    </Row>
  )
}

const buildStyles = ({ colors }) => ({
  label: { color: colors.onBar }
})
