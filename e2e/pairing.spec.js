import { expect, test } from './support/fixtures'

const RADIO_PROBLEMS = [
  { query: 'bluetooth=off', title: 'Bluetooth is off', button: 'Open Bluetooth settings', remedy: ['Radio', 'On'] },
  { query: 'location=off', title: 'Location is off', button: 'Open Location settings', remedy: ['Location', 'On'] },
  { query: 'permission=blocked', title: 'Bluetooth permission is blocked', button: 'Open settings', remedy: ['Permission', 'Granted'] }
]

for (const { query, title, button, remedy } of RADIO_PROBLEMS) {
  test(`Connect shows "${title}" until the cause is gone`, async ({ app }) => {
    await app.openApp(`fresh&${query}`)
    await app.tapButtons('Connect')
    await expect(app.getAlert(title).getByRole('button')).toHaveText(button)

    await app.setSimulator(...remedy)
    await app.advanceUntilVisible(app.getButton(/^PRB-0421 Probe −\d+ dBm/))
  })
}

test('Connect says when the device has no Bluetooth', async ({ app }) => {
  await app.openApp('fresh&bluetooth=unsupported')
  await app.tapButtons('Connect')
  await expect(app.getAlert('This device has no Bluetooth')).toBeVisible()
})

test('an empty scan says what to check', async ({ app }) => {
  await app.openApp('fresh&probe=away&reel=away')
  await app.tapButtons('Connect')
  await app.advanceUntilVisible(app.getText(/^Check that the probe and reel are switched on/))
})

test('a probe without the profile is refused with the reason', async ({ app }) => {
  await app.openApp('fresh&probe=foreign')
  await app.tapButtons('Connect', /^PRB-0421/)
  await expect(app.getAlert('It doesn’t speak Keyway’s Bluetooth profile')).toBeVisible()
})

test.describe('with both instruments connected', () => {
  async function disconnectInstruments (app) {
    await app.tapButtons('Disconnect REL-0107', 'Disconnect PRB-0421')
    await expect(app.getButton('Reconnect last pair')).toBeVisible()
  }

  test.beforeEach(async ({ app }) => {
    await app.openApp()
    await app.tapButtons('Connect')
    await app.connectInstruments()
  })

  test('the cards show live tilt, temperature and depth', async ({ app }) => {
    for (const text of [/^A \+\d\.\d{4}°$/, /\d\d\.\d °C$/, 'Depth 1.00 m']) await expect(app.getText(text)).toBeVisible()
  })

  test('tilt turns to a dash when the stream is silent', async ({ app }) => {
    await app.setSimulator('Probe link', 'Goes silent')
    await expect(app.getText('A —')).toBeVisible()
  })

  test('the warm-up goes from cooling to settled', async ({ app }) => {
    await app.advanceUntilVisible(app.getText(/^Still cooling/))
    await app.advanceUntilVisible(app.getText('Settled · 11.4 °C'))
  })

  test('one tap reconnects the pair after a restart', async ({ app, page }) => {
    await disconnectInstruments(app)
    await page.reload()
    await app.tapButtons('Connect', 'Reconnect last pair')
    await expect(app.root.getByRole('status')).toHaveText([/ProbeConnected/, /ReelConnected/])
  })

  test('the probe is found by serial after its device id changes', async ({ app }) => {
    await disconnectInstruments(app)
    await app.openApp('probe=renamed')
    await app.tapButtons('Connect')
    await expect(app.getButton(/^PRB-0421 Probe/)).toBeVisible()
    await app.tapButtons('Reconnect last pair')
    await expect(app.getLinkStatus('Probe')).toContainText('Connected')
  })

  test('a disconnected reel is offered for reconnecting', async ({ app }) => {
    await app.tapButtons('Disconnect REL-0107')
    await expect(app.getButton('Reconnect REL-0107')).toBeVisible()
  })

  test('a forgotten reel is not offered after a restart', async ({ app, page }) => {
    await app.tapButtons('Forget REL-0107')
    await expect(app.getLinkStatus('Reel')).toContainText('Scanning')
    await page.reload()
    await app.tapButtons('Connect')
    await expect(app.getButton(/^Reconnect/)).toContainText('Reconnect PRB-0421')
  })
})

test.describe('before a survey', () => {
  async function connectAtSampleBorehole (app, query, serialPattern) {
    await app.openApp(query)
    await app.openSampleBorehole('BH-03')
    await app.tapButtons('Start survey', serialPattern)
  }

  test('a probe other than the baseline\'s is pointed out', async ({ app }) => {
    await connectAtSampleBorehole(app, 'spare=on', /^PRB-0977/)
    await expect(app.getText(/^The baseline was read with PRB-0421/)).toBeVisible()
  })

  test('a calibration other than the baseline\'s is pointed out', async ({ app }) => {
    await connectAtSampleBorehole(app, 'calibration=fresh', /^PRB-0421/)
    await expect(app.getText('Calibration differs from the baseline’s')).toBeVisible()
  })

  test('the survey can take the probe\'s wheelbase', async ({ app }) => {
    await connectAtSampleBorehole(app, 'spare=on', /^PRB-0977/)
    await app.tapButtons('Use the probe’s wheelbase', 'Continue')
    await expect(app.getButton('Start 0° pass')).toBeVisible()
    await app.tapButtons('Back', /^7 Jan 2027/)
    expect((await app.downloadExport()).text).toContain('wheelbase_m,0.6096')
  })
})
