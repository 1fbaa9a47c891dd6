const { spawn } = require("node:child_process");
const { randomUUID } = require("node:crypto");
const { once } = require("node:events");
const { mkdtemp, rm } = require("node:fs/promises");
const { tmpdir } = require("node:os");
const path = require("node:path");
const { createInterface } = require("node:readline");
const { PYTHON_PATH, SERVER_DIRECTORY } = require("../../../dev/scripts/serverPaths");
const startSmtpInbox = require("./startSmtpInbox");
const {
  buildDatabaseUrl,
  createMigratedDatabase,
  dropDatabase,
  runServerCommand,
  runWithClient,
} = require("./testDatabases");

const UVICORN_ARGUMENTS =
  "-m uvicorn earshot.main:create_app --factory --port 0 --timeout-keep-alive 120".split(" ");

/** Resolves with the address that Uvicorn logs, and forwards logged exceptions to stderr. */
function waitForServerUrl(serverProcess) {
  return new Promise((resolve, reject) => {
    serverProcess.once("exit", (code) => reject(new Error(`Uvicorn exited with code=${code}`)));
    createInterface(serverProcess.stdout).on("line", (line) => {
      const { event, exception } = JSON.parse(line);
      const url = event.match(/running on (http:\S+)/)?.[1];
      if (url) resolve(url);
      if (exception) process.stderr.write(`${exception}\n`);
    });
  });
}

/** Empties every table except reference data. One statement defers the foreign key checks. */
async function deleteUserData(client) {
  const { rows } = await client.query(
    `SELECT tablename FROM pg_tables
     WHERE schemaname = 'public' AND tablename !~ '^(alembic|styles|badges|place|postcode)'`,
  );
  const deletions = rows.map(({ tablename }, index) => `d${index} AS (DELETE FROM ${tablename})`);
  await client.query(`WITH ${deletions.join(", ")} SELECT`);
}

/** Starts the production server with its own database, upload directory and SMTP inbox. */
module.exports = async function startRealServer() {
  const databaseName = await createMigratedDatabase();
  const uploadDirectory = await mkdtemp(path.join(tmpdir(), "earshot-uploads-"));
  const inbox = await startSmtpInbox();
  const serverProcess = spawn(PYTHON_PATH, UVICORN_ARGUMENTS, {
    cwd: SERVER_DIRECTORY,
    stdio: ["ignore", "pipe", "inherit"],
    env: {
      ...process.env,
      DATABASE_URL: buildDatabaseUrl(databaseName),
      JWT_SECRET: randomUUID(),
      UPLOAD_DIRECTORY: uploadDirectory,
      MAIL_FROM: "Earshot <hello@example.com>",
      SMTP_HOST: "127.0.0.1",
      SMTP_PORT: String(inbox.port),
      SMTP_SECURITY: "none",
      SMTP_USERNAME: "",
    },
  });
  const exitPromise = once(serverProcess, "exit");

  return {
    url: await waitForServerUrl(serverProcess),
    getEmails: inbox.getEmails,
    runCommand: (...commandArguments) => runServerCommand(databaseName, ...commandArguments),
    executeSql: (statement, values) =>
      runWithClient(databaseName, (client) => client.query(statement, values)),
    deleteUserData: () => runWithClient(databaseName, deleteUserData),
    async stopServer() {
      serverProcess.kill("SIGKILL");
      await exitPromise;
      await inbox.stopInbox();
      await dropDatabase(databaseName);
      await rm(uploadDirectory, { recursive: true });
    },
  };
};
