import { expect, test } from './support/fixtures'

test.beforeEach(async ({ app }) => {
  await app.openApp()
  await app.tapButtons('Settings')
})

async function saveSetting (app, title, valuesByLabel) {
  await app.tapButtons(new RegExp(`^${title}`))
  await app.fillFields(valuesByLabel)
  await app.tapButtons('Save')
}

async function startFirstPass (app) {
  await app.tapButtons('Back')
  await app.createBorehole()
  await app.startSurvey()
  await app.tapButtons('Start 0° pass')
}

test('the good threshold must be below the fair threshold', async ({ app }) => {
  await saveSetting(app, 'Quality thresholds', { 'Good up to (°)': '0.02' })
  await expect(app.getAlert('The good limit must be below the fair limit')).toBeVisible()
})

test('the thresholds grade the readings of a new survey', async ({ app }) => {
  await saveSetting(app, 'Quality thresholds', { 'Good up to (°)': '0,0002' })
  await startFirstPass(app)
  await app.takeReading()
  await expect(app.getCandidate()).toContainText('2/3 Fair')
})

test('the default interval fills the borehole form', async ({ app }) => {
  await saveSetting(app, 'Default interval', { 'Interval (m)': '1' })
  await app.tapButtons('Back')
  await app.openBoreholeForm()
  await expect(app.getControl('textbox', 'Interval (m)')).toHaveValue('1')
})

test('with sound off, an Accept plays no cue', async ({ app }) => {
  await app.getControl('switch', 'Sound and vibration').click()
  await startFirstPass(app)
  await app.acceptReadings(1)
  await expect(app.panel).toContainText('Last cue: none')
})

test('in imperial units, a 2–100 ft hole at 2 ft works from form to export', async ({ app }) => {
  test.slow()
  await app.tapButtons(/^Units/)
  await app.chooseOption('Imperial (ft, in)')
  await app.tapButtons('Back')
  await app.createBorehole({ 'Top depth (ft)': '2', 'Bottom depth (ft)': '100' })
  await app.startSurvey()
  await expect(app.getText('Lower to the bottom, 100.0 ft')).toBeVisible()
  await app.recordBothPassesHandsFree(400_000)

  await app.chooseOption('Charts')
  await expect(app.getControl('img', 'Cumulative A')).toContainText('Cumulative A (in)Depth (ft)')
  const { text } = await app.downloadExport('GKN')
  const depthsFt = text.trim().split('\r\n').slice(10).map(parseFloat)
  expect(depthsFt).toEqual(Array.from({ length: 50 }, (_, index) => 100 - 2 * index))
})
