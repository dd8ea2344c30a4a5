import fs from "node:fs";
import path from "node:path";

const COLUMN_COUNT = 5;
const IMAGES_PER_SHEET = 10;

const formatFigure = (file) => `<figure style="margin: 0"><figcaption>${path.basename(file, ".png")}</figcaption>
  <img src="data:image/png;base64,${fs.readFileSync(file, "base64")}"></figure>`;

const formatSheet = (files) => `<body style="margin: 0; font: 14px/24px sans-serif">
  <main style="display: inline-grid; grid-template-columns: repeat(${Math.min(COLUMN_COUNT, files.length)}, auto);
    gap: 12px; padding: 12px; background: lightgray">${files.map(formatFigure).join("")}</main>`;

/** Joins the images of `directory`, in the order of capture, into `<directory>-1.png`, `<directory>-2.png` and so on. */
export const writeContactSheets = async (browser, directory) => {
  const files = fs
    .readdirSync(directory)
    .map((name) => path.join(directory, name))
    .sort((first, second) => fs.statSync(first).mtimeMs - fs.statSync(second).mtimeMs);
  const page = await browser.newPage();
  for (let start = 0; start < files.length; start += IMAGES_PER_SHEET) {
    await page.setContent(formatSheet(files.slice(start, start + IMAGES_PER_SHEET)));
    await page.locator("main").screenshot({ path: `${directory}-${start / IMAGES_PER_SHEET + 1}.png` });
  }
  await page.close();
};
