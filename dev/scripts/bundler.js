const path = require("node:path");
const { scheme } = require("../phone/app.config");
const { runProcess, waitForResponse } = require("./processes");

function runExpo(entryName, { appPort, apiUrl }, expoArguments, env) {
  const entryDirectory = path.resolve(__dirname, "..", entryName);
  return runProcess(
    process.execPath,
    [require.resolve("expo/bin/cli"), "start", entryDirectory, "--port", appPort, ...expoArguments],
    { env: { EXPO_PUBLIC_API_URL: apiUrl, EXPO_OFFLINE: "1", ...env } },
  );
}

/** Serves the browser preview. Headless mode omits Expo's menu and its phone tooling. */
function runPreviewBundler(addresses, expoArguments = []) {
  return runExpo("preview", addresses, ["--web", "--localhost", ...expoArguments], {
    EXPO_UNSTABLE_HEADLESS: "1",
    BROWSER: "none",
  });
}

/** Serves a development build on the local network, with Expo's QR code and menu. */
function runPhoneBundler(addresses) {
  return runExpo("phone", addresses, ["--dev-client", "--scheme", scheme], {
    REACT_NATIVE_PACKAGER_HOSTNAME: addresses.host,
  });
}

function waitForBundler(appUrl) {
  return waitForResponse(`${appUrl}/status`);
}

module.exports = { runPhoneBundler, runPreviewBundler, waitForBundler };
