import fs from "node:fs";
import path from "node:path";

import { ILLUSTRATIONS } from "../../app/constants/illustrations";

const APP_DIRECTORY = path.join(__dirname, "../../app");
const NAME_PATTERN = /(?<=(illustration(=|: | = )|<Illustration name=)")\w+/g;

test("every illustration that the source names has an image", () => {
  const names = fs
    .readdirSync(APP_DIRECTORY, { recursive: true })
    .filter((file) => /\.jsx?$/.test(file))
    .flatMap((file) => fs.readFileSync(path.join(APP_DIRECTORY, file), "utf8").match(NAME_PATTERN) ?? []);

  expect(names).toContain("motorcycle");
  expect(names.filter((name) => !(name in ILLUSTRATIONS))).toEqual([]);
});
