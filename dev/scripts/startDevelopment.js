// `npm run dev` and `npm run dev:phone`. `--reset` and `--empty` go to `dev.prepare`.
const { parseArgs } = require("node:util");
const logins = require("../demo/logins.json");
const { runPhoneBundler, runPreviewBundler, waitForBundler } = require("./bundler");
const {
  findLocalNetworkHost,
  requireAppPackages,
  requireServerPackages,
  selectPort,
} = require("./prerequisites");
const { runProcess, runScript, waitForResponse } = require("./processes");
const { PYTHON_PATH, SERVER_DIRECTORY } = require("./serverPaths");

const OPTIONS = {
  phone: { type: "boolean" },
  reset: { type: "boolean" },
  empty: { type: "boolean" },
};

function runServerModule(moduleName, moduleArguments) {
  return runProcess(PYTHON_PATH, ["-m", moduleName, ...moduleArguments], {
    cwd: SERVER_DIRECTORY,
    env: { PYTHONUNBUFFERED: "1" },
  });
}

async function selectAddresses(isPhone) {
  const host = isPhone ? findLocalNetworkHost() : "localhost";
  const apiPort = await selectPort("API_PORT", 8000);
  const appPort = await selectPort("APP_PORT", 8081);
  const apiUrl = `http://${host}:${apiPort}`;
  return { host, apiPort, appPort, apiUrl, appUrl: `http://${host}:${appPort}` };
}

async function printAddressesWhenReady({ apiUrl, appUrl }, isPhone) {
  await Promise.all([waitForResponse(`${apiUrl}/health`), waitForBundler(appUrl)]);
  console.log(`
Earshot is running. Press Ctrl-C to stop it.

  App:     ${appUrl}${isPhone ? " (open it in the development build)" : ""}
  API:     ${apiUrl}
  Logins:  ${logins.map(({ email }) => email).join(", ")}

The DEV tab on the app's right edge signs in, shows emailed codes and moves the location.
`);
}

async function startDevelopment() {
  const { phone: isPhone, ...prepareOptions } = parseArgs({ options: OPTIONS }).values;
  requireAppPackages();
  requireServerPackages();
  const addresses = await selectAddresses(isPhone);
  await runServerModule(
    "dev.prepare",
    Object.keys(prepareOptions).map((name) => `--${name}`),
  );

  const firstExit = Promise.race([
    runServerModule("dev.main", [isPhone ? addresses.host : "127.0.0.1", addresses.apiPort]),
    isPhone ? runPhoneBundler(addresses) : runPreviewBundler(addresses),
  ]);
  await Promise.race([firstExit, printAddressesWhenReady(addresses, isPhone)]);
  await firstExit;
}

runScript(startDevelopment);
