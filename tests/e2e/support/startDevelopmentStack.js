const { spawn } = require("node:child_process");
const { once } = require("node:events");
const { mkdtemp, rm } = require("node:fs/promises");
const { tmpdir } = require("node:os");
const path = require("node:path");
const { createInterface } = require("node:readline");
const getPort = require("get-port");
const {
  buildDatabaseUrl,
  dropDatabase,
  generateDatabaseName,
} = require("../../support/node/testDatabases");

function waitUntilRunning(child) {
  return new Promise((resolve, reject) => {
    child.once("exit", (code) => reject(new Error(`npm run dev exited with code=${code}`)));
    createInterface(child.stdout).on("line", (line) => {
      if (line.startsWith("Earshot is running")) resolve();
    });
  });
}

/** Runs `npm run dev` on free ports and a new database. Returns the function that stops it. */
module.exports = async function startDevelopmentStack() {
  const databaseName = generateDatabaseName();
  const uploadDirectory = await mkdtemp(path.join(tmpdir(), "earshot-uploads-"));
  const [apiPort, appPort] = [await getPort(), await getPort()];
  process.env.E2E_API_URL = `http://localhost:${apiPort}`;
  process.env.E2E_APP_URL = `http://localhost:${appPort}`;

  const child = spawn("npm", ["run", "dev"], {
    stdio: ["ignore", "pipe", "inherit"],
    env: {
      ...process.env,
      API_PORT: apiPort,
      APP_PORT: appPort,
      DATABASE_URL: buildDatabaseUrl(databaseName),
      UPLOAD_DIRECTORY: uploadDirectory,
    },
  });
  const exitPromise = once(child, "exit");

  async function stopDevelopmentStack() {
    child.kill();
    await exitPromise;
    await dropDatabase(databaseName);
    await rm(uploadDirectory, { recursive: true });
  }

  try {
    await waitUntilRunning(child);
  } catch (error) {
    await stopDevelopmentStack();
    throw error;
  }
  return stopDevelopmentStack;
};
