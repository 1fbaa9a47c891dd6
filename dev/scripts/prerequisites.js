const { spawnSync } = require("node:child_process");
const { existsSync } = require("node:fs");
const { networkInterfaces } = require("node:os");
const path = require("node:path");
const { engines } = require("../../package.json");
const { PYTHON_PATH } = require("./serverPaths");

const MAX_PORT = 65_535;
const SERVER_INSTALL_COMMAND =
  "python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt";

/** Its message is one line that says how to fix the problem. */
class PrerequisiteError extends Error {}

function requireAppPackages() {
  const minimumVersion = engines.node.replace(">=", "");
  if (process.versions.node.localeCompare(minimumVersion, "en", { numeric: true }) < 0) {
    throw new PrerequisiteError(
      `Node ${process.versions.node} is too old. Install Node ${minimumVersion} or newer.`,
    );
  }
  if (!existsSync(path.resolve(__dirname, "../../node_modules/get-port"))) {
    throw new PrerequisiteError("The app's packages are missing. Run: npm ci");
  }
}

function requireServerPackages() {
  // One production package and one development package stand for the two lock files.
  const { status } = spawnSync(PYTHON_PATH, ["-c", "import uvicorn, time_machine"]);
  if (status !== 0) {
    throw new PrerequisiteError(
      `The server's packages are missing. With Python 3.11 or newer, run: ${SERVER_INSTALL_COMMAND}`,
    );
  }
}

/** Returns the port in the environment variable. Without it, any free port replaces the default. */
async function selectPort(variableName, defaultPort, environment = process.env) {
  // Loaded late, so that requireAppPackages can report its absence.
  const getPort = require("get-port");
  const value = environment[variableName];
  if (!value) return getPort({ port: getPort.makeRange(defaultPort, defaultPort + 20) });

  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new PrerequisiteError(`${variableName}=${value} is not a port from 1 to ${MAX_PORT}.`);
  }
  if ((await getPort({ port })) !== port) {
    throw new PrerequisiteError(`${variableName}=${value} is in use. Change it or unset it.`);
  }
  return port;
}

/** Returns the address at which a phone reaches this computer. The variable is Expo's own. */
function findLocalNetworkHost() {
  const host =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ||
    Object.values(networkInterfaces())
      .flat()
      .find(({ family, internal }) => family === "IPv4" && !internal)?.address;
  if (!host) {
    throw new PrerequisiteError("This computer has no network address. Join the phone's Wi-Fi.");
  }
  return host;
}

module.exports = {
  PrerequisiteError,
  findLocalNetworkHost,
  requireAppPackages,
  requireServerPackages,
  selectPort,
};
