// `npm run dev:stub` serves the preview against the stub server, without Python or PostgreSQL.
const { parseArgs } = require("node:util");
const { runPreviewBundler, waitForBundler } = require("./bundler");
const { requireAppPackages, selectPort } = require("./prerequisites");
const { runScript } = require("./processes");

const SLOW_RESPONSE_DELAY_MS = 3000;
const OPTIONS = {
  slow: { type: "boolean", default: false },
  empty: { type: "boolean", default: false },
  failing: { type: "boolean", default: false },
};

async function printAddressesWhenReady(appUrl, apiUrl) {
  await waitForBundler(appUrl);
  console.log(`
Earshot is running against the stub server. Press Ctrl-C to stop it.

  App:  ${appUrl}
  API:  ${apiUrl}

Any email and any 6-digit code sign in.
`);
}

async function startStubPreview() {
  const { slow, empty, failing } = parseArgs({ options: OPTIONS }).values;
  requireAppPackages();
  const appPort = await selectPort("APP_PORT", 8081);

  // Loaded late, so that requireAppPackages can report its missing dependencies.
  const startStubServer = require("../stub-server/startStubServer");
  const server = await startStubServer({
    port: await selectPort("API_PORT", 8000),
    extendServer: require("../stub-server/extendForPreview"),
  });
  server.setSwitches({
    delayMs: slow ? SLOW_RESPONSE_DELAY_MS : 0,
    isEmpty: empty,
    isFailing: failing,
  });
  try {
    const bundlerExit = runPreviewBundler({ appPort, apiUrl: server.url });
    const appUrl = `http://localhost:${appPort}`;
    await Promise.race([bundlerExit, printAddressesWhenReady(appUrl, server.url)]);
    await bundlerExit;
  } finally {
    await server.stopServer();
  }
}

runScript(startStubPreview);
