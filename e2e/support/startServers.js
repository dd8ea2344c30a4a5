// Keeps the end-to-end servers running between test runs. Arguments ("api", "app") select servers; the default is both.
const { concurrently } = require("concurrently");

const { servers } = require("./servers");

const names = process.argv.slice(2);
const selectedServers = servers.filter((server) => names.length === 0 || names.includes(server.name));

concurrently(selectedServers, { prefix: "name" }).result.catch(() => {
  process.exitCode = 1;
});
