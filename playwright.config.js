const { defineConfig } = require("@playwright/test");
const findChromium = require("./tests/support/node/findChromium");

module.exports = defineConfig({
  testDir: "tests/e2e",
  globalSetup: "./tests/e2e/support/startDevelopmentStack.js",
  // The tests share one database.
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: process.env.E2E_APP_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    // The demo is in Chicago time, so a different zone exposes code that uses the phone's zone.
    timezoneId: "Europe/London",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium(), args: ["--disable-gpu"] },
  },
});
