import { expect, test } from './support/fixtures'

test('a swipe reveals Edit and Delete', async ({ app, page }) => {
  await app.openApp()
  await app.createSite()
  await app.getButton(/^North Cut/).hover()
  const { x, y } = await app.getButton(/^North Cut/).boundingBox()
  await page.mouse.move(x + 280, y + 20)
  await page.mouse.down()
  await page.mouse.move(x + 60, y + 20, { steps: 10 })
  await page.mouse.up()

  await expect(app.getButton('Delete')).toBeVisible()
  await app.tapButtons('Edit')
  await expect(app.getControl('textbox', 'Site name')).toHaveValue('North Cut')
})

test('the borehole form shows every error at once', async ({ app }) => {
  await app.openApp()
  await app.openBoreholeForm()
  await app.fillFields({ 'Bottom depth (m)': '1,000', 'Interval (m)': 'half', 'Wheelbase (m)': '2' })
  await app.tapButtons('Save')
  await expect(app.root.getByRole('alert'))
    .toHaveText(['This is required', /could mark thousands or decimals/, /^Enter a plain number/, 'Must be from 0.25 to 1 m'])
})

test('a borehole ID is unique within its site in any letter case', async ({ app }) => {
  await app.openApp('')
  await app.tapButtons(/^Quarry Road Slope/, 'Add borehole')
  await app.fillFields({ 'Borehole ID': ' bh-01 ', 'Bottom depth (m)': '5' })
  await app.tapButtons('Save')
  await expect(app.getAlert('This site already has a borehole with this ID')).toBeVisible()
})

test('a form keeps its text when the save fails', async ({ app }) => {
  await app.openApp('fresh&storage=full')
  await app.createSite()
  await app.tapButtons('OK')
  await expect(app.getControl('textbox', 'Site name')).toHaveValue('North Cut')
})

test('a site name that looks like markup or a template is shown as typed', async ({ app }) => {
  const name = '<b>{{name}}</b> $t(common.ok)'
  await app.openApp()
  await app.createSite(name)
  await app.tapButtons(`Actions for ${name}`, 'Delete')
  await expect(app.getHeading(`Delete ${name}?`)).toBeVisible()
})

test('an unreadable store shows an error, and its data after Retry', async ({ app }) => {
  await app.openApp('')
  await app.openApp('storage=unreadable')
  await expect(app.getText('Couldn’t read your data')).toBeVisible()
  await app.setSimulator('Storage', 'Working')
  await app.tapButtons('Retry')
  await expect(app.getButton(/^Quarry Road Slope/)).toContainText('3 boreholes')
})

test('a completed survey offers no re-take', async ({ app }) => {
  await app.openApp()
  await app.createBorehole({ 'Bottom depth (m)': '0.5' })
  await app.startSurvey()
  await app.recordBothPassesHandsFree()
  await app.tapButtons('Complete', 'Complete')
  await expect(app.getText('Good to go')).toBeHidden()
  await app.tapButtons(/^0\.5 m/)
  await expect(app.getControl('dialog', '0.5 m').getByRole('button')).toHaveText(['Close'])
})

test('the notes of a complete survey can be edited', async ({ app }) => {
  await app.openApp('')
  await app.openSampleBorehole('BH-03')
  await app.getSurveyRows().first().click()
  await app.tapButtons('Edit notes')
  await app.fillFields({ Notes: 'Cap replaced' })
  await app.tapButtons('Save')
  await app.chooseOption('Details')
  await expect(app.getText('Cap replaced')).toBeVisible()
})

test('a confirmation ignores a tap that comes as it opens', async ({ app, page }) => {
  await app.openApp('')
  await app.tapButtons('Actions for Quarry Road Slope')
  await page.clock.pauseAt('2027-01-07T09:30:00+01:00')
  await app.tapButtons('Delete')
  await app.getControl('dialog', 'Delete Quarry Road Slope?').getByRole('button', { name: 'Delete' }).click({ force: true })
  await page.clock.resume()

  await app.tapButtons('Cancel')
  await expect(app.getButton(/^Quarry Road Slope/)).toBeVisible()
})

test('replacing the baseline asks first', async ({ app }) => {
  await app.openApp('')
  await app.openSampleBorehole('BH-03')
  await app.tapButtons(/^Actions for 24 Dec 2026/, 'Set as baseline')
  await expect(app.getHeading('Replace the baseline?')).toBeVisible()
  await app.tapButtons('Set as baseline')
  await expect(app.getButton(/^24 Dec 2026/)).toContainText('Baseline')
})
