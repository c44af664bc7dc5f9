import { expect, test } from './support/fixtures'

test.describe('a run with the reel', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp()
    await app.createBorehole()
    await app.startSurvey()
  })

  test('reaches Review hands-free, with garbage between the packets', async ({ app }) => {
    await app.setSimulator('Packets', 'With garbage')
    await app.recordBothPassesHandsFree()
    await expect(app.getText('Good to go')).toBeVisible()
  })

  test('stops hands-free to ask about a probe that keeps creeping', async ({ app }) => {
    await app.setSimulator('Signal', 'Creeping')
    await app.chooseOption('Hands-free')
    await app.tapButtons('Start 0° pass')
    await app.advanceUntilVisible(app.getText(/Still settling/))
    await expect(app.panel).toContainText('Last cue: attention')
  })

  test('reads by itself in auto-read, and waits for Accept', async ({ app }) => {
    await app.chooseOption('Auto-read')
    await app.tapButtons('Start 0° pass')
    await app.advanceTime(15_000)
    await expect(app.getCandidate()).toContainText('3/3 Good')
    await expect(app.getText('0 of 5')).toBeVisible()
  })

  test('disables Read off target and says how far to raise', async ({ app }) => {
    await app.tapButtons('Start 0° pass')
    await app.tapSimulatorButton('↓ 0.5 m')
    await expect(app.getText('Raise 0.50 m')).toBeVisible()
    await expect(app.getButton('Read')).toBeDisabled()
  })

  test('takes no reading from a stream with too few samples', async ({ app }) => {
    await app.setSimulator('Signal', 'Only 10 a second')
    await app.tapButtons('Start 0° pass')
    await app.takeReading()
    await expect(app.getAlert('Fewer than 30 samples came in 2 s')).toBeVisible()
  })

  test('leaves a skipped depth out of both passes', async ({ app }) => {
    await app.tapButtons('Survey options', 'Skip this depth')
    await app.fillFields({ Reason: 'Silted up' })
    await app.tapButtons('Skip')
    await app.recordBothPassesHandsFree()
    await expect(app.getButton(/^2\.0 m/)).toHaveAccessibleName('2.0 m Skipped Silted up')
  })

  test('starts both passes above a blockage', async ({ app }) => {
    await app.tapButtons('Start above a blockage')
    await app.fillFields({ 'Deepest depth reached (m)': '1,2' })
    await app.tapButtons('Skip depths below')
    await app.recordFirstPassHandsFree()
    await expect(app.getText('Lower to 1.0 m')).toBeVisible()
  })

  test('cannot be completed when no depth has both passes', async ({ app }) => {
    await app.tapButtons('Start above a blockage')
    await app.fillFields({ 'Deepest depth reached (m)': '0' })
    await app.tapButtons('Skip depths below', 'Survey options', 'Skip this depth')
    await app.fillFields({ Reason: 'Cap seized' })
    await app.tapButtons('Skip')
    await expect(app.getText('No depth has both passes')).toBeVisible()
    await expect(app.getButton('Complete')).toBeHidden()
  })

  test('re-takes a poor reading from the verdict in Review', async ({ app }) => {
    await app.tapButtons('Start 0° pass')
    await app.acceptReadings(4)
    await app.setSimulator('Signal', 'Noisy (σ 0.02°)')
    await app.takeReading()
    await app.tapButtons('Accept', 'Accept anyway')
    await app.setSimulator('Signal', 'Clean')
    await app.recordSecondPassHandsFree()

    await app.tapButtons('Re-take 0° at 0.0 m', 'Start 0° pass')
    await app.advanceUntilVisible(app.getText('Good to go'))
  })
})

test.describe('a run without a reel', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp()
    await app.createBorehole()
    await app.tapButtons('Start survey', /^PRB-0421/, 'Continue', 'Start 0° pass')
    await app.advanceTime(5000)
    await app.tapButtons('Confirm 2.0 m and read')
  })

  test('marks its readings as manual', async ({ app }) => {
    await app.tapButtons('Accept')
    await expect(app.getButton(/^2\.0 m/)).toContainText('Manual')
  })

  test('does not take a double tap on Accept as confirming the next depth', async ({ app }) => {
    await app.getButton('Accept').dblclick({ delay: 80 })
    await app.advanceTime(3000)
    await expect(app.getButton('Confirm 1.5 m and read')).toBeEnabled()
  })
})
