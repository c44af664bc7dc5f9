export function discardQuestion (t) {
  return { title: t('discard.title'), text: t('discard.text'), label: t('discard.confirm'), closeLabel: t('discard.keep'), kind: 'danger' }
}
