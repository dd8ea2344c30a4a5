const fs = require("node:fs");
const path = require("node:path");

const repositoryRoot = path.join(__dirname, "../..");
const envPath = path.join(repositoryRoot, ".env");
if (fs.existsSync(envPath)) process.loadEnvFile(envPath);

const DATABASE_URL = process.env.DATABASE_URL ?? "postgresql://localhost/serba";
const REDIS_PREFIX = process.env.REDIS_PREFIX ?? "serba";
const E2E_API_PORT = process.env.E2E_API_PORT ?? "8100";
const E2E_APP_PORT = process.env.E2E_APP_PORT ?? "8181";

const API_URL = `http://127.0.0.1:${E2E_API_PORT}`;
const APP_URL = `http://localhost:${E2E_APP_PORT}`;

const databaseUrl = new URL(DATABASE_URL);
databaseUrl.pathname += "_e2e";

const servers = [
  {
    name: "api",
    command: "poetry -C server run python -m dev.start --reset --host 127.0.0.1",
    cwd: repositoryRoot,
    url: `${API_URL}/health`,
    env: {
      DATABASE_URL: databaseUrl.href,
      REDIS_PREFIX: `${REDIS_PREFIX}_e2e`,
      API_PORT: E2E_API_PORT,
      IS_SIMULATION_ENABLED: "false",
    },
  },
  {
    // A production-mode bundle loads several times faster, and Metro still rebuilds only the edited files.
    name: "app",
    command: `npx expo start dev --offline --no-dev --max-workers 2 --port ${E2E_APP_PORT}`,
    cwd: repositoryRoot,
    url: `${APP_URL}/status`,
    env: { API_PORT: E2E_API_PORT },
  },
];

module.exports = { API_URL, APP_URL, servers };
