// Exports the production bundles for Android and iOS, and fails if either contains development code.
const { execSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");

const REPOSITORY_ROOT = path.join(__dirname, "..");
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, "dist");
const PLATFORMS = ["android", "ios"];
const DEVELOPMENT_PATH_PATTERN = /^\/?(dev|e2e|tests|test-data|server)\//;
const BYTES_PER_MEGABYTE = 1024 * 1024;

const readJson = (file) => JSON.parse(fs.readFileSync(file, "utf8"));

const checkBundle = (platform, bundlePath) => {
  const { sources } = readJson(`${bundlePath}.map`);
  if (!sources.includes("/App.jsx")) throw new Error(`The ${platform} source map does not list /App.jsx`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_PATH_PATTERN.test(source));
  if (developmentSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(", ")}`);

  const megabytes = (fs.statSync(bundlePath).size / BYTES_PER_MEGABYTE).toFixed(2);
  console.log(`${platform}: ${megabytes} MB of bytecode, ${sources.length} modules, none from dev/`);
};

const describeAssets = (platform, assets) => {
  const extensions = [...new Set(assets.map(({ ext }) => ext))];
  const counts = extensions.map((extension) => `${assets.filter(({ ext }) => ext === extension).length} ${extension}`);
  return `${platform}: assets are ${counts.join(", ")}`;
};

const platformOptions = PLATFORMS.map((platform) => `--platform ${platform}`).join(" ");
execSync(`npx expo export ${platformOptions} --source-maps`, {
  cwd: REPOSITORY_ROOT,
  env: { ...process.env, EXPO_OFFLINE: "1" },
  stdio: ["ignore", "ignore", "inherit"],
});

const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, "metadata.json"));
PLATFORMS.forEach((platform) => {
  const { bundle, assets } = fileMetadata[platform];
  checkBundle(platform, path.join(OUTPUT_DIRECTORY, bundle));
  console.log(describeAssets(platform, assets));
});
