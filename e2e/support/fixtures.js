import { join } from 'node:path'
import { expect, test as baseTest } from '@playwright/test'

import { AppDriver } from './AppDriver'

export { expect }

export const getSurveyFilePath = name => join(__dirname, '../../test/fixtures/surveys', name)

/** Adds `app`, whose clock starts at `startTime`. Any console error or uncaught exception fails the test. */
export const test = baseTest.extend({
  startTime: ['2027-01-07T09:15:00+01:00', { option: true }],

  async app ({ page, startTime }, use) {
    const errors = []
    page.on('console', message => message.type() === 'error' && errors.push(message.text()))
    page.on('pageerror', error => errors.push(error.stack))
    await page.clock.install({ time: startTime })

    await use(new AppDriver(page))
    expect(errors).toEqual([])
  }
})
