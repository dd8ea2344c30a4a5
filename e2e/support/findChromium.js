const fs = require("node:fs");
const path = require("node:path");

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Returns CHROMIUM_PATH, or the first Chromium on PATH. Undefined leaves the choice to Playwright. */
const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  process.env.PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => fs.existsSync(candidate));

module.exports = { findChromium };
