import { expect, getSurveyFilePath, test } from './support/fixtures'

test('acceptance 1: new site', async ({ app }) => {
  await app.openApp()
  await expect(app.getText('No sites yet')).toBeVisible()
  await app.createSite('North Cut')
  await expect(app.getButton(/^North Cut/)).toContainText('0 boreholes')
})

test('acceptance 2: invalid borehole', async ({ app }) => {
  await app.openApp()
  await app.openBoreholeForm()
  await app.fillFields({ 'Borehole ID': 'BH-1', 'Top depth (m)': '0', 'Bottom depth (m)': '10', 'Interval (m)': '0.3' })
  await app.tapButtons('Save')
  await expect(app.getAlert('Depth range must be a multiple of interval')).toBeVisible()
})

test('acceptance 3: probe details', async ({ app }) => {
  await app.openApp('fresh&calibrationDue=2027-09-01')
  await app.tapButtons('Connect', /^PRB-0421/)
  await expect(app.getLinkStatus('Probe')).toContainText('Connected')
  for (const [label, value] of [['Serial', 'PRB-0421'], ['Firmware', '2.1'], ['Due', '1 Sep 2027']]) {
    await expect(app.getText(label).locator('+ *')).toHaveText(value)
  }
})

test('acceptance 4: expired calibration', async ({ app }) => {
  await app.openApp('fresh&calibrationDue=2027-01-06')
  await app.createBorehole()
  await app.tapButtons('Start survey')
  await app.connectInstruments()
  await expect(app.getButton('Continue')).toBeDisabled()

  await app.getControl('checkbox', 'Record anyway (flag survey)').click()
  await app.tapButtons('Continue')
  await app.recordBothPassesHandsFree()
  await expect(app.getText('Calibration expired')).toBeVisible()
  expect((await app.downloadExport()).text).toContain('calibration_flag,expired')
})

test('acceptance 5: noisy reading', async ({ app }) => {
  await app.openApp()
  await app.createBorehole()
  await app.startSurvey()
  await app.tapButtons('Start 0° pass')
  await app.setSimulator('Signal', 'Noisy (σ 0.02°)')
  await app.takeReading()
  await expect(app.getCandidate().getByText('1/3 Poor')).toHaveCSS('color', 'rgb(168, 34, 27)')

  await app.tapButtons('Accept')
  await expect(app.getHeading('Accept a poor reading?')).toBeVisible()
  await app.tapButtons('Accept anyway')
  await expect(app.getButton(/^2\.0 m/)).toContainText('1/3 Poor')
})

test('acceptance 6: re-take', async ({ app }) => {
  const row = app.getButton(/^5\.0 m/)
  const readTiltA = async () => Number((await row.textContent()).match(/\+(\d\.\d{4})°/)[1])

  await app.openApp()
  await app.createBorehole({ 'Bottom depth (m)': '5' })
  await app.startSurvey()
  await app.tapButtons('Start 0° pass')
  await app.acceptReadings(1)
  const firstTiltA = await readTiltA()

  // This choice adds 0.15° to axis A.
  await app.setSimulator('Probe’s bias', 'After a fall')
  await row.click()
  await app.tapButtons('Re-take')
  await app.acceptReadings(1)

  await expect(app.getDepthRows()).toHaveText([/1 re-take/])
  expect(await readTiltA()).toBeCloseTo(firstTiltA + 0.15, 1)
})

test('acceptance 7: both passes', async ({ app }) => {
  await app.openApp()
  await app.createBorehole({ 'Top depth (m)': '0', 'Bottom depth (m)': '2', 'Interval (m)': '0.5' })
  await app.startSurvey()
  for (const pass of [0, 180]) {
    await app.tapButtons(`Start ${pass}° pass`)
    await app.acceptReadings(5)
  }

  await expect(app.getText('In review')).toBeVisible()
  await expect(app.getDepthRows()).toHaveCount(5)
  for (const rowText of await app.getDepthRows().allTextContents()) {
    const [a0, a180, checksumA] = rowText.replaceAll('−', '-').match(/[+-]\d\.\d{4}/g).map(Number)
    expect(checksumA).toBeCloseTo(a0 + a180, 3)
  }
})

test('acceptance 8: connection drop', async ({ app }) => {
  await app.openApp()
  await app.createBorehole()
  await app.startSurvey()
  await app.tapButtons('Start 0° pass')
  await app.acceptReadings(2)

  await app.setSimulator('Probe link', 'Out of range')
  await expect(app.getAlert('Connection lost — reconnecting')).toBeVisible()
  await expect(app.getDepthRows()).toHaveCount(2)

  await app.setSimulator('Probe link', 'In range')
  await expect(app.getAlert('Connection lost')).toBeHidden()
  await expect(app.getTarget()).toHaveText('1.0 m')
  await app.acceptReadings(1)
  await expect(app.getText('3 of 5')).toBeVisible()
})

test('acceptance 9: baseline comparison', async ({ app }) => {
  await app.openApp()
  await app.createBorehole({ 'Bottom depth (m)': '10' })
  await app.importFiles(['baseline.gkn', 'moved.gkn'].map(getSurveyFilePath))
  await app.tapButtons(/^Actions for 7 Jan 2026/, 'Set as baseline', /^7 Jul 2026/, 'Compare')

  const profiles = app.getControl('img', 'Cumulative A').locator('path')
  await expect(profiles).toHaveCount(2)
  expect(await profiles.first().getAttribute('stroke')).not.toBe(await profiles.last().getAttribute('stroke'))

  await app.chooseOption('Incremental')
  await expect(app.getControl('img', 'Incremental change A')).toBeVisible()
  // The largest step between adjacent depths in expected.csv is 3.55 mm.
  await expect(app.getText(/^\+3\.[56] mm at 5\.0 m$/)).toBeVisible()
})

test('acceptance 10: email export', async ({ app }) => {
  await app.openApp()
  await app.createBorehole()
  await app.importFiles([getSurveyFilePath('recorded.csv')])
  await app.tapButtons(/^7 Jan 2027/, 'Export')
  const lastExport = app.getText('Last export').locator('+ *')
  await expect(lastExport).toHaveText('Never')

  await app.tapButtons('Email')
  await expect(app.panel.getByRole('dialog', { name: 'Mail draft' }).getByRole('link')).toHaveText('North-Cut_BH-1_20270107_0915.csv')
  await expect(lastExport).toHaveText(/^7 Jan 2027, 09:1\d$/)
})

test('acceptance 11: cascade delete', async ({ app, page }) => {
  await app.openApp()
  await app.createBorehole()
  await app.importFiles([getSurveyFilePath('recorded.csv')])
  await app.tapButtons('Back', 'Back', 'Actions for North Cut', 'Delete')
  await expect(app.getControl('dialog', 'Delete North Cut?'))
    .toContainText('Its borehole goes with it. 1 survey will be deleted. 1 was never exported.')
  await app.tapButtons('Delete')
  await expect(app.getText('No sites yet')).toBeVisible()

  await page.reload()
  await expect(app.getText('No sites yet')).toBeVisible()
})

test('acceptance 12: Bluetooth permission denied', async ({ app }) => {
  await app.openApp('permission=denied')
  await app.tapButtons('Connect')
  await expect(app.getAlert('Bluetooth permission denied')).toContainText('Keyway needs it to find the probe and reel')
  await app.tapButtons('Open settings')
  await expect(app.panel).toContainText('Opened the phone’s app settings')

  await app.tapButtons('Back')
  await app.openSampleBorehole('BH-03')
  await app.getSurveyRows().first().click()
  await expect(app.getDepthRows()).toHaveCount(6)
})
