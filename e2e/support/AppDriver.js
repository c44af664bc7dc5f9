import { readFile } from 'node:fs/promises'
import { expect } from '@playwright/test'

// Long enough for the simulated cable to move one interval and for the probe to settle.
const SETTLE_MS = 4000
const READ_MS = 2200

/** Operates the app, and the simulator panel beside it, through visible text and roles only. */
export class AppDriver {
  constructor (page) {
    this.page = page
    this.root = page.getByRole('main')
    this.panel = page.getByRole('complementary', { name: 'Simulator' })
  }

  /** `query` holds the dev entry point's address options. */
  async openApp (query = 'fresh') {
    await this.page.goto(`./?${query}`)
    await expect(this.getHeading('Keyway')).toBeVisible()
  }

  getControl (role, name) {
    // A dialog's controls come last in the document.
    return this.root.getByRole(role, { name, exact: true }).last()
  }

  getButton (name) {
    return this.getControl('button', name)
  }

  getHeading (name) {
    return this.getControl('heading', name)
  }

  getText (text) {
    return this.root.getByText(text, { exact: true }).filter({ visible: true }).first()
  }

  getAlert (text) {
    return this.root.getByRole('alert').filter({ hasText: text })
  }

  getLinkStatus (kind) {
    return this.root.getByRole('status').filter({ hasText: kind })
  }

  getCandidate () {
    return this.getControl('group', 'New reading')
  }

  getTarget () {
    return this.getText('TARGET').locator('+ *')
  }

  /** The rows of the run's list or of Review's table. */
  getDepthRows () {
    return this.root.getByRole('button', { name: /^\d+\.\d+ (m|ft) / })
  }

  getSurveyRows () {
    return this.root.getByRole('button', { name: /^\d+ \w+ \d{4}, / })
  }

  async tapButtons (...names) {
    for (const name of names) await this.getButton(name).click()
  }

  chooseOption (name) {
    return this.getControl('radio', name).click()
  }

  async fillFields (valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) await this.getControl('textbox', label).fill(value)
  }

  setSimulator (label, choice) {
    return this.panel.getByLabel(label, { exact: true }).selectOption({ label: choice })
  }

  tapSimulatorButton (name) {
    return this.panel.getByRole('button', { name, exact: true }).click()
  }

  advanceTime (durationMs) {
    return this.page.clock.runFor(durationMs)
  }

  /** Advances the page's clock until `locator` is visible, for at most `timeoutMs` of simulated time. */
  async advanceUntilVisible (locator, timeoutMs = 120_000) {
    for (let elapsedMs = 0; elapsedMs < timeoutMs && !await locator.isVisible(); elapsedMs += 1000) await this.advanceTime(1000)
    await expect(locator).toBeVisible()
  }

  async createSite (name = 'North Cut') {
    await this.tapButtons(/^(Create|Add) site$/)
    await this.fillFields({ 'Site name': name })
    await this.tapButtons('Save')
  }

  async openBoreholeForm () {
    await this.createSite()
    await this.tapButtons(/^North Cut/, 'Add borehole')
  }

  /** From a fresh install to the detail screen of North Cut's BH-1. */
  async createBorehole (fields = { 'Bottom depth (m)': '2' }) {
    await this.openBoreholeForm()
    await this.fillFields({ 'Borehole ID': 'BH-1', ...fields })
    await this.tapButtons('Save', /^BH-1/)
  }

  openSampleBorehole (code) {
    return this.tapButtons(/^Quarry Road Slope/, new RegExp(`^${code}`))
  }

  async connectProbe () {
    await this.tapButtons(/^PRB-0421 Probe/)
    await expect(this.getLinkStatus('Probe')).toContainText('Connected')
  }

  async connectInstruments () {
    await this.connectProbe()
    await this.tapButtons(/^REL-0107 Reel/)
    await expect(this.getLinkStatus('Reel')).toContainText('Connected')
  }

  /** From Borehole detail to the card of the 0° pass. */
  async startSurvey () {
    await this.tapButtons('Start survey')
    await this.connectInstruments()
    await this.tapButtons('Continue')
  }

  async takeReading () {
    await expect(this.getButton('Read')).toBeVisible()
    await this.advanceTime(SETTLE_MS)
    await this.tapButtons('Read')
    await this.advanceTime(READ_MS)
  }

  async acceptReadings (readingCount) {
    for (let count = 0; count < readingCount; count++) {
      await this.takeReading()
      await this.tapButtons('Accept')
      await expect(this.getCandidate()).toBeHidden()
    }
  }

  /** From the card of the 0° pass to the card of the 180° pass. */
  async recordFirstPassHandsFree (timeoutMs) {
    await this.chooseOption('Hands-free')
    await this.tapButtons('Start 0° pass')
    await this.advanceUntilVisible(this.getButton('Start 180° pass'), timeoutMs)
  }

  /** From the card of the 180° pass to Review. */
  async recordSecondPassHandsFree (timeoutMs) {
    await this.chooseOption('Hands-free')
    await this.tapButtons('Start 180° pass')
    await this.advanceUntilVisible(this.getHeading('Review'), timeoutMs)
  }

  async recordBothPassesHandsFree (timeoutMs) {
    await this.recordFirstPassHandsFree(timeoutMs)
    await this.recordSecondPassHandsFree(timeoutMs)
  }

  /** From Borehole detail to Import's list of `files`. */
  async pickImportFiles (files) {
    await this.tapButtons('Import')
    const fileChooser = this.page.waitForEvent('filechooser')
    await this.tapButtons('Choose files')
    await (await fileChooser).setFiles(files)
  }

  async importFiles (files) {
    await this.pickImportFiles(files)
    await this.tapButtons(/^Add \d+ surveys?$/)
    await expect(this.getButton('Start survey')).toBeVisible()
  }

  /** From Review, saves one file in `format` and returns the download. */
  async downloadExport (format = 'CSV') {
    await this.tapButtons('Export')
    await this.chooseOption(format)
    const downloadEvent = this.page.waitForEvent('download')
    await this.tapButtons('Save to folder')
    const download = await downloadEvent
    return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') }
  }
}
