const { defineConfig } = require("@playwright/test");
const e2eConfig = require("../../playwright.config");

module.exports = defineConfig({
  ...e2eConfig,
  testDir: ".",
  globalSetup: require.resolve("../e2e/support/startDevelopmentStack"),
  reportSlowTests: null,
  use: { ...e2eConfig.use, timezoneId: "America/Chicago" },
});
