const { execFile } = require("node:child_process");
const { randomUUID } = require("node:crypto");
const { promisify } = require("node:util");
const { Client } = require("pg");
const { PYTHON_PATH, SERVER_DIRECTORY } = require("../../../dev/scripts/serverPaths");

const DEFAULT_SERVER_URL = "postgresql://postgres:postgres@localhost:5432";

function buildDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_SERVER_URL);
  url.pathname = databaseName;
  return url.href;
}

function generateDatabaseName() {
  return `earshot_test_${randomUUID().replaceAll("-", "")}`;
}

async function runWithClient(databaseName, operation) {
  const client = new Client(buildDatabaseUrl(databaseName));
  await client.connect();
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}

function runServerCommand(databaseName, ...commandArguments) {
  return promisify(execFile)(PYTHON_PATH, ["-m", "earshot", ...commandArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: buildDatabaseUrl(databaseName) },
  });
}

/** Copies the run's template database, which the first caller creates and migrates. */
function createMigratedDatabase() {
  const templateName = process.env.TEMPLATE_DATABASE_NAME;
  return runWithClient("postgres", async (client) => {
    await client.query("SELECT pg_advisory_lock(hashtext($1))", [templateName]);
    const template = await client.query("SELECT FROM pg_database WHERE datname = $1", [
      templateName,
    ]);
    if (template.rowCount === 0) {
      await client.query(`CREATE DATABASE ${templateName}`);
      await runServerCommand(templateName, "migrate");
    }
    const databaseName = generateDatabaseName();
    await client.query(`CREATE DATABASE ${databaseName} TEMPLATE ${templateName}`);
    return databaseName;
  });
}

function dropDatabase(databaseName) {
  return runWithClient("postgres", (client) =>
    client.query(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`),
  );
}

module.exports = {
  buildDatabaseUrl,
  createMigratedDatabase,
  dropDatabase,
  generateDatabaseName,
  runServerCommand,
  runWithClient,
};
