import fs from "node:fs";
import path from "node:path";

const APP_DIRECTORY = path.join(__dirname, "../../app");

/** Returns the text of every JavaScript file under app/, concatenated. */
export const readAppSource = () =>
  fs
    .readdirSync(APP_DIRECTORY, { recursive: true })
    .filter((file) => /\.jsx?$/.test(file))
    .map((file) => fs.readFileSync(path.join(APP_DIRECTORY, file), "utf8"))
    .join("\n");
