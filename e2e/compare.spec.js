import { expect, getSurveyFilePath, test } from './support/fixtures'

test.describe('a blocked survey', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp()
    await app.createBorehole({ 'Bottom depth (m)': '10' })
    await app.importFiles(['baseline.gkn', 'blocked.gkn'].map(getSurveyFilePath))
    await app.tapButtons(/^7 Oct 2026/, 'Compare', 'Set 7 Jan 2026 as baseline')
  })

  test('shows the largest change that expected.csv gives', async ({ app }) => {
    await expect(app.getText(/^\+13\.0 mm at 3\.[05] m$/)).toBeVisible()
  })

  test('lists the depths left out', async ({ app }) => {
    await expect(app.getText('8.5 m, 9.0 m, 9.5 m, 10.0 m')).toBeVisible()
  })

  test('switches to axis B', async ({ app }) => {
    await app.chooseOption('B')
    await expect(app.getText(/^−0\.1 mm at/)).toBeVisible()
  })

  test('remembers the switch that plots the change', async ({ app }) => {
    await app.getControl('switch', 'Plot change from baseline').click()
    await app.tapButtons('Back', 'Compare')
    await expect(app.getControl('img', 'Cumulative change A')).toBeVisible()
  })
})

test('five other surveys make seven profiles in seven colours', async ({ app }) => {
  await app.openApp('')
  await app.openSampleBorehole('BH-01')
  await app.getSurveyRows().first().click()
  await app.tapButtons('Compare')
  for (let index = 0; index < 5; index++) await app.root.getByRole('checkbox').nth(index).click()

  const profiles = app.getControl('img', 'Cumulative A').locator('path')
  await expect(profiles).toHaveCount(7)
  expect(new Set(await profiles.evaluateAll(paths => paths.map(path => path.getAttribute('stroke')))).size).toBe(7)
})
