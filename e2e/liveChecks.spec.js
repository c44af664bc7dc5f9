import { expect, test } from './support/fixtures'

async function startSampleSurvey (app, code) {
  await app.openApp('')
  await app.openSampleBorehole(code)
  await app.startSurvey()
  await app.chooseOption('Hands-free')
}

test('a wrong groove is named, and the pass restarts', async ({ app }) => {
  await startSampleSurvey(app, 'BH-03')
  await app.setSimulator('Mistake', 'Use the next groove')
  await app.tapButtons('Start 0° pass')
  await app.advanceUntilVisible(app.getAlert('Wrong groove?'))

  await app.tapButtons('Restart the pass', 'Restart')
  await expect(app.getText('First pass, at 0°')).toBeVisible()
})

test('a probe that was not turned is named, and the restarted pass is clean', async ({ app }) => {
  await startSampleSurvey(app, 'BH-03')
  await app.recordFirstPassHandsFree()
  await app.setSimulator('Mistake', 'Forget to turn')
  await app.tapButtons('Start 180° pass')
  await app.advanceUntilVisible(app.getAlert('Probe not turned?'))

  await app.tapButtons('Restart the pass', 'Restart')
  await app.recordSecondPassHandsFree()
  await expect(app.getText('Good to go')).toBeVisible()
})

test('a missed mark is named, and the run goes back to where it began', async ({ app }) => {
  await startSampleSurvey(app, 'BH-01')
  await app.chooseOption('Tap')
  await app.tapButtons('Start 0° pass')
  await app.acceptReadings(4)
  await app.setSimulator('Mistake', 'Slip by one mark')
  await app.tapButtons('Survey options', 'Reading mode')
  await app.chooseOption('Hands-free')
  await app.tapButtons('Done')
  await app.advanceUntilVisible(app.getAlert('Missed a mark?'))

  await app.tapButtons('Go back to 10.0 m')
  await expect(app.getTarget()).toHaveText('10.0 m')
})

test('an unusual checksum is named, and the depth is re-taken', async ({ app }) => {
  await startSampleSurvey(app, 'BH-03')
  await app.recordFirstPassHandsFree()
  await app.chooseOption('Tap')
  await app.tapButtons('Start 180° pass')
  await app.acceptReadings(3)
  await app.setSimulator('Mistake', 'Grit under a wheel')
  await app.takeReading()
  await expect(app.getAlert('Unusual checksum')).toBeVisible()

  await app.tapButtons('Re-take this depth')
  await app.takeReading()
  await expect(app.getCandidate()).toContainText(/°\s+usual/)
})

test('a warning that the user went on with is in the CSV of the completed survey', async ({ app }) => {
  await startSampleSurvey(app, 'BH-03')
  await app.recordFirstPassHandsFree()
  await app.setSimulator('Mistake', 'Forget to turn')
  await app.tapButtons('Start 180° pass', 'Accept')
  await app.advanceUntilVisible(app.getHeading('Review'))

  await app.tapButtons('Complete', 'Complete')
  await expect(app.getText(/^This survey was completed with an unresolved warning/)).toBeVisible()
  expect((await app.downloadExport()).text).toContain('warnings,not-turned')
})
