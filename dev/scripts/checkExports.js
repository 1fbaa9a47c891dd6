const { execFileSync } = require("node:child_process");
const { readFileSync } = require("node:fs");
const path = require("node:path");
const { devDependencies } = require("../../package.json");
const logins = require("../demo/logins.json");

const PLATFORMS = ["ios", "android"];
const OUTPUT_DIRECTORY = "dist";
const MAX_BYTECODE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|tests)\/|^\/?src\/.*\.test\.js$/;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, "utf8"));
}

/** The browser preview's packages are among the development dependencies. */
function isDevelopmentSource(source) {
  return (
    DEVELOPMENT_SOURCE_PATTERN.test(source) ||
    Object.keys(devDependencies).some((name) => source.includes(`node_modules/${name}/`))
  );
}

function listProblems(bytecode, sources) {
  const problems = sources.filter(isDevelopmentSource).map((source) => `contains source=${source}`);
  for (const { email } of logins) {
    if (bytecode.includes(email)) problems.push(`contains the test login email=${email}`);
  }
  if (!sources.includes("/src/App.js")) problems.push("has no /src/App.js in its source map");
  if (bytecode.length >= MAX_BYTECODE_BYTES) {
    problems.push(`exceeds MAX_BYTECODE_BYTES=${MAX_BYTECODE_BYTES}`);
  }
  return problems;
}

function checkExports() {
  const platformOptions = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  execFileSync("npx", ["expo", "export", ...platformOptions, "--source-maps"], {
    stdio: ["ignore", "ignore", "inherit"],
  });

  const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, "metadata.json"));
  for (const platform of PLATFORMS) {
    const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
    const bytecode = readFileSync(bundlePath);
    console.log(`${platform}: ${(bytecode.length / 1e6).toFixed(2)} MB of Hermes bytecode`);
    for (const problem of listProblems(bytecode, readJson(`${bundlePath}.map`).sources)) {
      console.error(`The ${platform} export ${problem}`);
      process.exitCode = 1;
    }
  }
}

checkExports();
