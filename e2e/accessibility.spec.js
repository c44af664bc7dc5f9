import AxeBuilder from '@axe-core/playwright'

import { expect, getSurveyFilePath, test } from './support/fixtures'

const ANIMATION_MS = 600

async function expectNoSeriousViolations (app, screenName) {
  await expect(app.root.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0)
  await app.advanceTime(ANIMATION_MS)
  const { violations } = await new AxeBuilder({ page: app.page }).include('#app').analyze()
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`))
  expect.soft(seriousViolations, screenName).toEqual([])
}

/** Taps each button in turn, and checks the screen or dialog that it opens. */
async function checkAfterEachTap (app, ...buttonNames) {
  for (const name of buttonNames) {
    await app.tapButtons(name)
    await expectNoSeriousViolations(app, `after ${name}`)
  }
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`axe finds no serious violation in ${colorScheme} mode`, () => {
    test.use({ colorScheme })

    test('on the empty list, the site form and Settings', async ({ app }) => {
      await app.openApp()
      await checkAfterEachTap(app, 'Create site', 'Save', 'Back', 'Settings', /^Units/)
    })

    test('on the record lists and the borehole form', async ({ app }) => {
      await app.openApp('')
      await expectNoSeriousViolations(app, 'Sites')
      await checkAfterEachTap(app, /^Quarry/, 'Actions for BH-01', 'Delete', 'Cancel', /^BH-01/, 'Edit borehole')
    })

    test('on Review, Compare and Export', async ({ app }) => {
      await app.openApp('')
      await app.openSampleBorehole('BH-01')
      await checkAfterEachTap(app, /^24 Dec 2026/)
      await app.chooseOption('Charts')
      await checkAfterEachTap(app, 'Compare', 'Back', 'Export')
    })

    test('on Import', async ({ app }) => {
      await app.openApp('')
      await app.openSampleBorehole('BH-01')
      await app.pickImportFiles(['untidy.gkn', 'expected.csv'].map(getSurveyFilePath))
      await expect(app.getText('Refused')).toBeVisible()
      await expectNoSeriousViolations(app, 'Import')
    })

    test('on Connect and the zero check', async ({ app }) => {
      await app.openApp('calibration=expired')
      await app.openSampleBorehole('BH-03')
      await checkAfterEachTap(app, 'Start survey', /^PRB-0421/, /^REL-0107/, 'Zero check')
    })

    test('on the run', async ({ app }) => {
      await app.openApp('mistake=wrong-groove')
      await app.openSampleBorehole('BH-03')
      await app.startSurvey()
      await expect(app.getButton('Start 0° pass')).toBeVisible()
      await expectNoSeriousViolations(app, 'pass card')
      await checkAfterEachTap(app, 'Start 0° pass')
      await app.takeReading()
      await expectNoSeriousViolations(app, 'reading with a warning')
      await checkAfterEachTap(app, 'Accept')
    })
  })
}
