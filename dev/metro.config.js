const fs = require("node:fs");
const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const repositoryRoot = path.resolve(__dirname, "..");
const envPath = path.join(repositoryRoot, ".env");

if (fs.existsSync(envPath)) process.loadEnvFile(envPath);
// Only EXPO_PUBLIC_ variables reach the bundle.
process.env.EXPO_PUBLIC_API_PORT = process.env.API_PORT ?? "8000";

const config = getDefaultConfig(__dirname);
config.watchFolders = [repositoryRoot];
// The server's packages and map data are large and hold nothing to bundle.
config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/](\.venv|data|dev[\\/]data)[\\/]/].flat();

module.exports = config;
