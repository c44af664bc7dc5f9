// Green, amber and red mean quality and verdicts only, so they appear in `tones` and nowhere else.

export const LIGHT = {
  colors: {
    primary: '#27476B',
    onPrimary: '#FFFFFF',
    primaryContainer: '#D9E6F7',
    onPrimaryContainer: '#0F2742',
    secondary: '#4A5B70',
    onSecondary: '#FFFFFF',
    secondaryContainer: '#DEE7F2',
    onSecondaryContainer: '#15263A',
    background: '#F6F8FB',
    onBackground: '#131A22',
    surface: '#FFFFFF',
    onSurface: '#131A22',
    surfaceVariant: '#E4E9F0',
    onSurfaceVariant: '#465261',
    surfaceDisabled: '#E0E5EC',
    onSurfaceDisabled: '#5A6574',
    outline: '#6F7C8C',
    outlineVariant: '#D5DCE5',
    error: '#A8221B',
    onError: '#FFFFFF',
    backdrop: 'rgba(12, 20, 30, 0.55)',
    raised: '#FFFFFF',
    bar: '#27476B',
    onBar: '#FFFFFF',
    onBarVariant: '#D3E1F3'
  },
  tones: {
    good: { ink: '#12632F', ground: '#DCF2E2' },
    fair: { ink: '#7A4B00', ground: '#FFEDC2' },
    poor: { ink: '#A8221B', ground: '#FCE3E0' },
    info: { ink: '#27476B', ground: '#E1EBF8' },
    plain: { ink: '#465261', ground: '#E8ECF2' }
  },
  series: ['#0B62B0', '#20262E', '#B5479B', '#1F9AA8', '#6B4FC9', '#8A6A52', '#8792A1']
}

export const DARK = {
  colors: {
    primary: '#A8C7EC',
    onPrimary: '#0C2440',
    primaryContainer: '#27476B',
    onPrimaryContainer: '#D9E6F7',
    secondary: '#B6C5D8',
    onSecondary: '#1B2A3B',
    secondaryContainer: '#2B3B4F',
    onSecondaryContainer: '#DEE7F2',
    background: '#0F151C',
    onBackground: '#E7ECF3',
    surface: '#18212B',
    onSurface: '#E7ECF3',
    surfaceVariant: '#2A3542',
    onSurfaceVariant: '#B3BFCD',
    surfaceDisabled: '#242E3A',
    onSurfaceDisabled: '#98A4B3',
    outline: '#8492A3',
    outlineVariant: '#2F3B49',
    error: '#FFAAA2',
    onError: '#4F0A06',
    backdrop: 'rgba(0, 0, 0, 0.65)',
    raised: '#212C39',
    bar: '#1A2A3D',
    onBar: '#E7ECF3',
    onBarVariant: '#B3C4D9'
  },
  tones: {
    good: { ink: '#84DBA0', ground: '#133523' },
    fair: { ink: '#F7C662', ground: '#3B2C08' },
    poor: { ink: '#FFAAA2', ground: '#481A17' },
    info: { ink: '#B5D1F2', ground: '#1C3048' },
    plain: { ink: '#BCC7D4', ground: '#27313D' }
  },
  series: ['#63B0F7', '#EEF2F7', '#EC8FD3', '#55D3DB', '#A893F5', '#C9A88E', '#8792A1']
}
