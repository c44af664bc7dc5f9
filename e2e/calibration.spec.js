import { expect, test } from './support/fixtures'

// In both zones the local date is 7 January while the UTC date is not.
const TIME_ZONES = [
  { timezoneId: 'Pacific/Auckland', startTime: '2027-01-07T00:30:00+13:00' },
  { timezoneId: 'America/Los_Angeles', startTime: '2027-01-07T23:30:00-08:00' }
]

const VERDICT_BOUNDARIES = [
  ['2027-01-06', 'Expired', '1 day overdue'],
  ['2027-01-07', 'Due soon', 'Due today'],
  ['2027-02-06', 'Due soon', '30 days left'],
  ['2027-02-07', 'Valid', '31 days left']
]

for (const timeZone of TIME_ZONES) {
  test.describe(`on 7 January in ${timeZone.timezoneId}`, () => {
    test.use(timeZone)

    for (const [dueDate, verdict, detail] of VERDICT_BOUNDARIES) {
      test(`a due date of ${dueDate} is ${verdict}`, async ({ app }) => {
        await app.openApp(`fresh&calibrationDue=${dueDate}`)
        await app.tapButtons('Connect', /^PRB-0421/)
        await expect(app.getText(`Calibration: ${verdict}`).locator('+ *')).toHaveText(detail)
      })
    }
  })
}

test.describe('Start survey with the probe already connected', () => {
  async function startWithConnectedProbe (app, calibration) {
    await app.openApp(`calibration=${calibration}`)
    await app.tapButtons('Connect')
    await app.connectProbe()
    await app.tapButtons('Back')
    await app.openSampleBorehole('BH-03')
    await app.tapButtons('Start survey')
  }

  test('goes straight to the run when calibration is due soon', async ({ app }) => {
    await startWithConnectedProbe(app, 'soon')
    await expect(app.getButton('Start 0° pass')).toBeVisible()
  })

  test('stops at the gate when calibration has expired', async ({ app }) => {
    await startWithConnectedProbe(app, 'expired')
    await expect(app.getButton('Continue')).toBeDisabled()
  })
})

test.describe('typed certificate dates', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp('fresh&calibration=none')
    await app.tapButtons('Connect', /^PRB-0421/)
    await expect(app.getText('Calibration: Unknown')).toBeVisible()
    await app.tapButtons('Type certificate dates')
    await app.fillFields({ 'Calibration date': '2026-9-1', 'Due date': '2027/09/01' })
    await app.tapButtons('Save')
    await expect(app.getText('Calibration: Valid')).toBeVisible()
  })

  test('are marked as typed', async ({ app }) => {
    await expect(app.getText('1 Sep 2027 (typed)')).toBeVisible()
  })

  test('do not override dates that the probe sends', async ({ app }) => {
    await app.setSimulator('Probe’s dates', 'Ran out yesterday')
    await expect(app.getText('Calibration: Expired')).toBeVisible()
  })
})

test.describe('the zero check', () => {
  async function takeZeroCheck (app, { turnsProbe = true } = {}) {
    await app.tapButtons('Read')
    await app.advanceUntilVisible(app.getText('Step 2 of 2'))
    if (turnsProbe) await app.tapSimulatorButton('Turn the probe')
    await app.tapButtons('Read')
    await app.advanceUntilVisible(app.root.getByRole('alert'))
  }

  test.beforeEach(async ({ app }) => {
    await app.openApp()
    await app.tapButtons('Connect', /^PRB-0421/, 'Zero check')
  })

  for (const [bias, result] of [['Small', 'Pass'], ['High', 'Watch'], ['After a fall', 'Fail']]) {
    test(`gives ${result} for the bias "${bias}"`, async ({ app }) => {
      await app.setSimulator('Probe’s bias', bias)
      await takeZeroCheck(app)
      await expect(app.root.getByRole('alert').getByText(result, { exact: true })).toBeVisible()
    })
  }

  test('notices a probe that was not turned', async ({ app }) => {
    await takeZeroCheck(app, { turnsProbe: false })
    await expect(app.getAlert('Probe not turned?')).toBeVisible()
  })

  test('leaves its result on the probe\'s card', async ({ app }) => {
    await app.setSimulator('Probe’s bias', 'After a fall')
    await takeZeroCheck(app)
    await app.tapButtons('Done')
    await expect(app.getText('Zero check: Fail, 7 Jan 2027')).toBeVisible()
  })

  test('keeps its history across a restart', async ({ app, page }) => {
    await takeZeroCheck(app)
    await page.reload()
    await app.tapButtons('Connect', /^PRB-0421/, 'Zero check')
    await expect(app.getText(/^Bias A \+0\.01\d°, B −0\.00\d°$/)).toBeVisible()
    await expect(app.getControl('img', 'Bias trend')).toBeVisible()
  })
})
