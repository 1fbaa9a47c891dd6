const path = require("node:path");
const { expect, test: baseTest } = require("@playwright/test");
const { findDemoIds, getToken } = require("./support/demoData");
const { DISPLAYS, EXTRA_DISPLAYS, TALL_DISPLAYS } = require("./support/displays");
const findContrastDefects = require("./support/findContrastDefects");
const findControlDefects = require("./support/findControlDefects");
const openPhone = require("./support/openPhone");
const { STATES } = require("./support/states");

/**
 * @typedef {object} Scene
 * @property {string} path A deep link. `:name` stands for an id from `findDemoIds`.
 * @property {string} [login] A test login, such as `fan`. The default is a guest.
 * @property {Function[]} [steps] What the user does before the capture.
 * @property {(keyof STATES)[]} [states] The default is `loaded` alone.
 * @property {RegExp} [request] The API paths that the states delay, empty or fail.
 * @property {string} [scrollTarget] A text that each display scrolls to, if the state has it.
 * @property {boolean} [isLong] Adds the tall displays.
 */

/**
 * The scenes share one database and run in this order.
 *
 * @type {Record<string, Record<string, Scene>>}
 */
const SCENES_BY_AREA = {
  map: require("./scenes/map"),
  audience: require("./scenes/audience"),
  account: require("./scenes/account"),
  band: require("./scenes/band"),
  venue: require("./scenes/venue"),
  moderation: require("./scenes/moderation"),
  agreement: require("./scenes/agreement"),
  upload: require("./scenes/upload"),
};
const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../screenshots");
const EXPECTED_CONSOLE_PATTERN =
  /^Failed to load resource|^WebSocket connection .* failed|Reduced motion setting is enabled/;

const test = baseTest.extend({
  phone: [
    async ({ browser }, provideFixture, { project }) => {
      const { baseURL, locale, timezoneId, deviceScaleFactor } = project.use;
      await provideFixture(
        await openPhone(browser, { baseURL, locale, timezoneId, deviceScaleFactor }),
      );
    },
    { scope: "worker" },
  ],
});

let demoIds;
test.beforeAll(async () => {
  demoIds ??= await findDemoIds();
});

async function openScene(phone, scene, state) {
  const appPath = scene.path.replace(/:(\w+)/g, (match, name) => demoIds[name]);
  const token = scene.login && !state.isSignedOut ? await getToken(scene.login) : null;
  await phone.resetState();
  await phone.setDisplay(DISPLAYS[0]);
  if (state.handleRequest) await phone.interceptRequests({ request: scene.request, ...state });
  await phone.launchApp(appPath, token);
  for (const runStep of [...(scene.steps ?? []), ...(state.steps ?? [])]) {
    await phone.waitUntilIdle();
    await runStep(phone.page);
  }
}

function listDisplays(scene, state) {
  if (!state.showsContent) return DISPLAYS;
  return [...DISPLAYS, ...EXTRA_DISPLAYS, ...(scene.isLong ? TALL_DISPLAYS : [])];
}

function scrollToText(page, text) {
  return page
    .getByText(text)
    .evaluateAll(([element]) => element?.scrollIntoView({ block: "center" }));
}

function defineCapture(title, scene, state) {
  test(title, async ({ phone }) => {
    const defects = [];
    await openScene(phone, scene, state);

    for (const display of listDisplays(scene, state)) {
      await phone.setDisplay(display);
      await phone.waitUntilIdle();
      if (scene.scrollTarget) {
        await scrollToText(phone.page, scene.scrollTarget);
        await phone.waitUntilIdle();
      }
      await phone.page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, display.name, `${title}.png`),
      });
      defects.push(...(await phone.page.evaluate(findControlDefects)));
      defects.push(...(await findContrastDefects(phone.page)));
    }

    expect.soft([...new Set(defects)]).toEqual([]);
    const isExpected = (text) =>
      EXPECTED_CONSOLE_PATTERN.test(text) || state.expectedError?.test(text);
    expect(phone.consoleProblems.filter((text) => !isExpected(text))).toEqual([]);
  });
}

for (const [area, scenes] of Object.entries(SCENES_BY_AREA)) {
  for (const [sceneName, scene] of Object.entries(scenes)) {
    for (const stateName of scene.states ?? ["loaded"]) {
      defineCapture(`${area}.${sceneName}.${stateName}`, scene, STATES[stateName]);
    }
  }
}
