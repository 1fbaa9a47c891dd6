const { spawnSync } = require("node:child_process");
const { concurrently } = require("concurrently");
const getPort = require("get-port");
const { PYTHON_PATH, SERVER_DIRECTORY } = require("./serverPaths");

async function startDevelopment() {
  const preparation = spawnSync(PYTHON_PATH, ["-m", "dev.prepare"], {
    cwd: SERVER_DIRECTORY,
    stdio: "inherit",
  });
  if (preparation.status !== 0) process.exit(1);

  const apiPort = await getPort({ port: Number(process.env.API_PORT ?? 8000) });
  const appPort = await getPort({ port: Number(process.env.APP_PORT ?? 8081) });
  const apiUrl = `http://localhost:${apiPort}`;
  console.log(`App: http://localhost:${appPort}\nAPI: ${apiUrl}`);

  const { result } = concurrently(
    [
      {
        name: "server",
        cwd: SERVER_DIRECTORY,
        command: `.venv/bin/python -m uvicorn dev.main:create_development_app --factory --reload --reload-dir earshot --reload-dir dev --port ${apiPort}`,
      },
      {
        name: "app",
        command: `expo start dev/preview --web --localhost --port ${appPort}`,
        env: {
          EXPO_PUBLIC_API_URL: apiUrl,
          EXPO_OFFLINE: "1",
          EXPO_UNSTABLE_HEADLESS: "1",
          BROWSER: "none",
        },
      },
    ],
    { killOthersOn: ["success", "failure"] },
  );
  result.catch(() => (process.exitCode = 1));
}

startDevelopment();
