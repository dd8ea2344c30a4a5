const { defineConfig } = require("@playwright/test");

const { findChromium } = require("./e2e/support/findChromium");
const { APP_URL, servers } = require("./e2e/support/servers");

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

module.exports = defineConfig({
  // The tests share one server clock and one pool of drivers.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    baseURL: APP_URL,
    actionTimeout: 20_000,
    hasTouch: true,
    timezoneId: "Asia/Jakarta",
    contextOptions: { reducedMotion: "reduce" },
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "e2e", testDir: "e2e", testIgnore: "**/screenshots/**", use: { viewport: PHONE, locale: "en-US" } },
    { name: "screenshots-id", testDir: "e2e/screenshots", use: { viewport: PHONE, locale: "id-ID" } },
    {
      name: "screenshots-en",
      testDir: "e2e/screenshots",
      use: { viewport: SMALL_PHONE, locale: "en-US", isExtreme: true },
    },
  ],
  webServer: servers.map((server) => ({
    ...server,
    timeout: 300_000,
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: "SIGTERM", timeout: 10_000 },
  })),
  globalSetup: "./e2e/support/buildBundle.js",
});
