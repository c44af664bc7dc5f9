import { defineConfig } from '@playwright/test'

import { getChromiumOptions } from './e2e/support/chromium.mjs'

const PORT = 4179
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
  // A production build is faster. The spec that visits every screen uses a development build, where React logs its warnings.
  projects: [
    { name: 'production', testIgnore: ALL_SCREENS_SPEC, use: { baseURL: `http://localhost:${PORT}/production/` } },
    { name: 'development', testMatch: ALL_SCREENS_SPEC, use: { baseURL: `http://localhost:${PORT}/development/` } }
  ],
  webServer: {
    command: [
      `npx vite build ${VITE_OPTIONS} --mode production`,
      `npx vite build ${VITE_OPTIONS} --mode development`,
      `npx vite preview ${VITE_OPTIONS} --outDir ../build/web --port ${PORT} --strictPort`
    ].join(' && '),
    port: PORT,
    timeout: 180_000
  }
})
