import { IconButton as PaperIconButton } from 'react-native-paper'

import { useStyles } from '../styles'

export function IconButton ({ icon, label, color, onPress }) {
  const styles = useStyles(buildStyles)
  return <PaperIconButton icon={icon} iconColor={color} accessibilityLabel={label} onPress={() => onPress()} style={styles.button} />
}

const buildStyles = ({ touchSize }) => ({
  button: { width: touchSize, height: touchSize, borderRadius: touchSize / 2, margin: 0 }
})
