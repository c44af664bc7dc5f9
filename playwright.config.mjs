import { defineConfig } from '@playwright/test'

import { getChromiumOptions } from './e2e/support/chromium.mjs'

const PREVIEW_PORT = 4179
const DEV_SERVER_PORT = 5179
const VITE_OPTIONS = '--config dev/vite.config.mjs --logLevel warn'
const ALL_SCREENS_SPEC = 'accessibility.spec.js'

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    // Wide enough for the simulator panel to stand beside the app.
    viewport: { width: 900, height: 900 },
    timezoneId: 'Europe/Zurich',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumOptions()
  },
  // A production build is faster. The spec that visits every screen uses the dev server, where React logs its warnings.
  projects: [
    { name: 'production', testIgnore: ALL_SCREENS_SPEC, use: { baseURL: `http://localhost:${PREVIEW_PORT}` } },
    { name: 'development', testMatch: ALL_SCREENS_SPEC, use: { baseURL: `http://localhost:${DEV_SERVER_PORT}` } }
  ],
  webServer: [
    {
      command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS} --port ${PREVIEW_PORT} --strictPort`,
      port: PREVIEW_PORT,
      timeout: 180_000
    },
    { command: `npm run dev -- --port ${DEV_SERVER_PORT} --strictPort`, port: DEV_SERVER_PORT }
  ]
})
