import { expect, test } from './support/fixtures'

test.beforeEach(async ({ app }) => {
  await app.openApp('fresh&spare=on')
  await app.createBorehole()
  await app.startSurvey()
  await app.tapButtons('Start 0° pass')
  await app.acceptReadings(1)
})

test.describe('after a reload in mid-pass', () => {
  test.beforeEach(async ({ app, page }) => {
    await page.reload()
    await app.tapButtons(/^North Cut/, /^BH-1/)
  })

  test('Resume continues at the next depth', async ({ app }) => {
    await app.tapButtons('Resume', 'Reconnect last pair', 'Continue', 'Start 0° pass')
    await expect(app.getTarget()).toHaveText('1.5 m')
    await expect(app.getDepthRows()).toHaveText([/^2\.0 m/])
  })

  test('Resume refuses a different probe', async ({ app }) => {
    await app.tapButtons('Resume', /^PRB-0977/)
    await expect(app.getText(/^This survey was started with PRB-0421/)).toBeVisible()
    await expect(app.getButton('Continue')).toBeDisabled()
  })

  test('Start survey keeps the unfinished survey', async ({ app }) => {
    await app.startSurvey()
    await expect(app.getButton('Start 0° pass')).toBeVisible()
    await app.tapButtons('Back')
    await expect(app.getSurveyRows().filter({ hasText: 'In 0° pass' })).toHaveCount(1)
  })
})

test('leaving the run asks first, and Borehole detail offers Resume', async ({ app }) => {
  await app.tapButtons('Back', 'Leave', 'Resume')
  await expect(app.getText('Lower to 1.5 m')).toBeVisible()
})

test('a reading that could not be saved can be accepted again', async ({ app }) => {
  await app.takeReading()
  await app.setSimulator('Storage', 'Full')
  await app.tapButtons('Accept')
  await expect(app.getHeading('Not saved')).toBeVisible()
  await expect(app.getText('1 of 5')).toBeVisible()

  await app.setSimulator('Storage', 'Working')
  await app.tapButtons('OK', 'Accept')
  await expect(app.getText('2 of 5')).toBeVisible()
})

test('after 60 s of retries, Retry reconnects', async ({ app }) => {
  await app.setSimulator('Probe link', 'Out of range')
  await app.advanceUntilVisible(app.getButton('Retry'))
  await app.setSimulator('Probe link', 'In range')
  await app.tapButtons('Retry')
  await expect(app.getButton('Read')).toBeEnabled()
})

test('a different probe at the same address does not continue the survey', async ({ app }) => {
  await app.setSimulator('Probe link', 'Answers as another serial')
  await expect(app.getAlert('Only PRB-0421 can carry on')).toBeVisible()
  await expect(app.getButton('Read')).toBeDisabled()
})

test('a lost reel offers cable marks', async ({ app }) => {
  await app.setSimulator('Reel link', 'Out of range')
  await app.tapButtons('Use cable marks')
  await expect(app.getButton('Confirm 1.5 m and read')).toBeEnabled()
})

test('a depth jump across a reel reconnect is corrected by a depth reference', async ({ app }) => {
  await expect(app.getText('On target')).toBeVisible()
  await app.advanceTime(1000)
  await app.tapSimulatorButton('Power-cycle the reel')
  await expect(app.getAlert('It read 1.50 m before the link dropped, and 0.00 m after')).toBeVisible()

  await app.tapButtons('Set depth reference')
  await app.fillFields({ 'Depth of the mark (m)': '1.5' })
  await app.tapButtons('Save')
  await expect(app.getText('REEL · reference +1.50 m')).toBeVisible()
  await expect(app.getButton('Read')).toBeEnabled()
})

test('a reel that restarted while the run was closed is noticed on Resume', async ({ app }) => {
  await app.tapButtons('Back', 'Leave')
  await app.tapSimulatorButton('Power-cycle the reel')
  await app.advanceTime(2000)
  await app.tapButtons('Resume')
  await expect(app.getAlert('The reel’s depth jumped')).toBeVisible()
})

test('a probe that reconnects as expired flags the survey at its next reading', async ({ app }) => {
  await app.setSimulator('Probe’s dates', 'Ran out yesterday')
  await app.acceptReadings(1)
  await app.tapButtons('Back', 'Leave')
  await expect(app.getSurveyRows()).toContainText('Calibration expired')
})

test('Resume says when the probe has been recalibrated since the survey began', async ({ app }) => {
  await app.tapButtons('Back', 'Leave')
  await app.setSimulator('Probe’s dates', 'Renewed')
  await app.advanceTime(2000)
  await app.tapButtons('Resume')
  await expect(app.getText('The probe has been recalibrated')).toBeVisible()
})

test('the Skip dialog keeps its reason when the save fails', async ({ app }) => {
  await app.setSimulator('Storage', 'Full')
  await app.tapButtons('Survey options', 'Skip this depth')
  await app.fillFields({ Reason: 'Silted up' })
  await app.tapButtons('Skip', 'OK')
  await expect(app.getControl('textbox', 'Reason')).toHaveValue('Silted up')
})
