import { ILLUSTRATIONS } from "../../app/constants/illustrations";
import { readAppSource } from "../support/appSource";

const NAME_PATTERN = /(?<=(illustration(=|: | = )|<Illustration name=)")\w+/g;

const source = readAppSource();

test("every illustration that the source names has an image", () => {
  const names = source.match(NAME_PATTERN);

  expect(names).toContain("motorcycle");
  expect(names.filter((name) => !(name in ILLUSTRATIONS))).toEqual([]);
});

test("every image is named in the source", () => {
  expect(Object.keys(ILLUSTRATIONS).filter((name) => !source.includes(`"${name}"`))).toEqual([]);
});
