const { spawn } = require("node:child_process");
const { once } = require("node:events");
const { setTimeout: delay } = require("node:timers/promises");
const { PrerequisiteError } = require("./prerequisites");

const POLL_INTERVAL_MS = 250;

// Aborting sends SIGTERM to every child process and ends every wait.
const shutdown = new AbortController();

/** Resolves when the process exits with code 0. Any other exit ends the script. */
async function runProcess(command, commandArguments, { cwd, env } = {}) {
  const child = spawn(command, commandArguments, {
    cwd,
    env: { ...process.env, ...env },
    stdio: "inherit",
    signal: shutdown.signal,
  });
  const [exitCode] = await once(child, "exit");
  if (exitCode !== 0 && !shutdown.signal.aborted) {
    process.exitCode = 1;
    shutdown.abort();
  }
  shutdown.signal.throwIfAborted();
}

async function waitForResponse(url) {
  const { signal } = shutdown;
  while (true) {
    const response = await fetch(url, { signal }).catch(() => null);
    if (response?.ok) return;
    await delay(POLL_INTERVAL_MS, null, { signal });
  }
}

/** Runs `main`, and stops its child processes when it settles or a signal arrives. */
async function runScript(main) {
  for (const signalName of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signalName, () => shutdown.abort());
  }
  try {
    await main();
  } catch (error) {
    if (shutdown.signal.aborted) return;
    const isUsageError = error instanceof PrerequisiteError || /^ERR_PARSE_ARGS/.test(error.code);
    console.error(isUsageError ? error.message : error);
    process.exitCode = 1;
  } finally {
    shutdown.abort();
  }
}

module.exports = { runProcess, runScript, waitForResponse };
