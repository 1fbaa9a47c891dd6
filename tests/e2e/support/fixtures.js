const { expect, test: baseTest } = require("@playwright/test");
const watchConsole = require("./watchConsole");

// Chromium logs every refused request, such as the expected 422 of a new user's first code.
const REFUSED_REQUEST_PATTERN = /^Failed to load resource: .* status of 4/;

/** `openApp(path)` opens the preview on a new device. A console error or warning fails the test. */
const test = baseTest.extend({
  async openApp({ browser }, provideFixture) {
    const contexts = [];
    const consoleProblems = [];

    await provideFixture(async (path = "/") => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      watchConsole(page, consoleProblems);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems.filter((text) => !REFUSED_REQUEST_PATTERN.test(text))).toEqual([]);
  },
});

module.exports = { expect, test };
