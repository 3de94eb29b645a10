const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./scripts/findChromium');

module.exports = defineConfig({
  globalSetup: './e2e/support/globalSetup.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: Number(process.env.E2E_WORKER_COUNT ?? 2),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
    },
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'e2e',
      testDir: './e2e',
      testIgnore: ['screenshots/**', 'benchmarks/**'],
      testMatch: '*.spec.js',
    },
    { name: 'benchmarks', testDir: './e2e/benchmarks', timeout: 300_000 },
    { name: 'demo', testDir: './e2e/support', testMatch: 'demo.setup.js' },
    {
      name: 'screenshots',
      testDir: './e2e/screenshots',
      dependencies: ['demo'],
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
