import { readFileSync } from 'node:fs'

import { expect, getSurveyFilePath, test } from './support/fixtures'

const RECORDED_PATH = getSurveyFilePath('recorded.csv')

test.beforeEach(async ({ app }) => {
  await app.openApp()
  await app.createBorehole()
  await app.importFiles([RECORDED_PATH])
})

test.describe('Export', () => {
  const getLastExport = app => app.getText('Last export').locator('+ *')

  test.beforeEach(({ app }) => app.tapButtons(/^7 Jan 2027/))

  test('saves the same CSV that was imported', async ({ app }) => {
    expect(await app.downloadExport()).toEqual({ name: 'North-Cut_BH-1_20270107_0915.csv', text: readFileSync(RECORDED_PATH, 'utf8') })
  })

  test('attaches both formats to one mail', async ({ app }) => {
    await app.tapButtons('Export')
    await app.chooseOption('Both')
    await app.tapButtons('Email')
    await expect(app.panel.getByRole('dialog', { name: 'Mail draft' }).getByRole('link')).toHaveText([/_0915\.csv$/, /_0915\.gkn$/])
  })

  test('records no export when the user cancels', async ({ app }) => {
    await app.setSimulator('Hand-off', 'User backs out')
    await app.tapButtons('Export', 'Email')
    await expect(app.getAlert('Nothing was exported')).toBeVisible()
    await expect(getLastExport(app)).toHaveText('Never')
  })

  test('records no export when the write fails, and says why', async ({ app }) => {
    await app.setSimulator('Hand-off', 'Write fails')
    await app.tapButtons('Export', 'Save to folder')
    await expect(app.getAlert('No space left on device')).toBeVisible()
    await expect(getLastExport(app)).toHaveText('Never')
  })

  test('asks the user when the other app reports no result', async ({ app }) => {
    await app.setSimulator('Hand-off', 'App doesn’t say')
    await app.tapButtons('Export', 'Other app', 'Yes, sent')
    await expect(getLastExport(app)).toContainText('7 Jan 2027')
  })
})

test.describe('Import', () => {
  test('shows what a file holds and the depths that it lacks', async ({ app }) => {
    await app.pickImportFiles([getSurveyFilePath('untidy.gkn')])
    await expect(app.getControl('group', 'untidy.gkn')).toContainText(/7 Jul 2026, 09:00.*19 depths.*1 depth left out3\.0 m/)
  })

  test('refuses a survey that the borehole already has', async ({ app }) => {
    await app.pickImportFiles([RECORDED_PATH])
    await expect(app.getControl('group', 'recorded.csv')).toContainText('This borehole already has this survey')
  })

  test('adds the valid file of a pick that also has an invalid one', async ({ app }) => {
    await app.importFiles([
      { name: 'note.txt', mimeType: 'text/plain', buffer: Buffer.from('Hello') },
      { name: 'moved.gkn', mimeType: 'text/plain', buffer: readFileSync(getSurveyFilePath('moved.gkn')) }
    ])
    await expect(app.getButton(/^7 Jul 2026/)).toContainText('Quality not recorded')
  })
})
