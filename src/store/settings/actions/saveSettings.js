import { saveChange } from '../../records'
import { readingModeChosen, settingsChanged } from '../settingsSlice'

export const saveSettings = changes => saveChange(settingsChanged(changes))

export const chooseReadingMode = mode => saveChange(readingModeChosen(mode))
