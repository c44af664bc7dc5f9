import which from 'which'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome']

/** The system's Chromium. Playwright downloads no browser of its own. */
export function getChromiumOptions () {
  const executablePath = process.env.CHROMIUM_PATH ?? NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean)
  if (!executablePath) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.')
  return { executablePath }
}
