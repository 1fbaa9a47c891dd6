const path = require("node:path");
const { expect } = require("@playwright/test");
const watchConsole = require("../../e2e/support/watchConsole");
const { PHOTO_URL } = require("./states");

const QUIET_PERIOD_MS = 150;
// A phone clips what extends beyond its display, whereas Chromium would zoom out.
const PAGE_STYLE = '#root { overflow: clip } [aria-label="Developer controls"] { display: none }';

/** Runs in the page. Resolves once the document has not changed for `quietPeriodMs`. */
function waitForQuietDocument(quietPeriodMs) {
  return new Promise((resolve) => {
    let timeoutId;
    const observer = new MutationObserver(restartTimer);
    function restartTimer() {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => resolve(observer.disconnect()), quietPeriodMs);
    }
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    requestAnimationFrame(restartTimer);
  });
}

/** Opens the one page that every scene reuses. */
module.exports = async function openPhone(browser, contextOptions) {
  // Chromium applies text-size-adjust only with isMobile.
  const page = await browser.newPage({
    ...contextOptions,
    isMobile: true,
    reducedMotion: "reduce",
  });
  const devTools = await page.context().newCDPSession(page);
  const consoleProblems = [];
  const pendingRequests = new Set();
  watchConsole(page, consoleProblems);
  page.on("request", (request) => request.resourceType() === "xhr" && pendingRequests.add(request));
  page.on("requestfinished", (request) => pendingRequests.delete(request));
  page.on("requestfailed", (request) => pendingRequests.delete(request));

  async function resetState() {
    await page.unrouteAll({ behavior: "ignoreErrors" });
    await page.context().setOffline(false);
    // The bundler's status page shares the app's storage but does not run the app.
    await page.goto("/status");
    await page.evaluate(() => localStorage.clear());
    pendingRequests.clear();
    consoleProblems.length = 0;
  }

  async function interceptRequests({ request: pathPattern, handleRequest, staysPending }) {
    const isMatch = (url) =>
      url.origin === process.env.E2E_API_URL && pathPattern.test(url.pathname);
    await page.route(isMatch, (route, request) => {
      if (request.method() !== "GET") return route.fallback();
      if (staysPending) pendingRequests.delete(request);
      return handleRequest(route);
    });
    await page.route(`**${PHOTO_URL}`, (route) =>
      route.fulfill({ path: path.join(__dirname, "bright-photo.svg") }),
    );
  }

  async function launchApp(appPath, token) {
    if (token) await page.evaluate((value) => localStorage.setItem("session-token", value), token);
    await page.goto(appPath);
    await page.addStyleTag({ content: PAGE_STYLE });
    await page.getByLabel("Developer controls").waitFor({ state: "attached" });
  }

  async function setDisplay({ width, height, insets, textPercent = 100 }) {
    await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
    await page.setViewportSize({ width, height });
    await page.evaluate((size) => (document.body.style.textSizeAdjust = size), `${textPercent}%`);
  }

  async function waitUntilIdle() {
    do {
      await expect.poll(() => pendingRequests.size, { intervals: [20] }).toBe(0);
      await page.evaluate(waitForQuietDocument, QUIET_PERIOD_MS);
    } while (pendingRequests.size > 0);
  }

  return {
    page,
    consoleProblems,
    resetState,
    interceptRequests,
    launchApp,
    setDisplay,
    waitUntilIdle,
  };
};
