export { useTheme } from 'react-native-paper'

export { FACES, navigationThemeFor } from './theme'
export { useDeviceTheme } from './useDeviceTheme'
export { useStyles } from './useStyles'
