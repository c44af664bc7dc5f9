import i18next from 'i18next'
import { initReactI18next } from 'react-i18next'

import common from './resources/en/common.json'
import formats from './resources/en/formats.json'
import instruments from './resources/en/instruments.json'
import records from './resources/en/records.json'
import results from './resources/en/results.json'
import run from './resources/en/run.json'

export const i18n = i18next.createInstance()

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: { ...common, ...records, ...instruments, ...run, ...results, formats } } },
  initAsync: false,
  // Nothing here is HTML, and users' text must come through as typed.
  interpolation: { escapeValue: false }
})
