import fs from "node:fs";
import path from "node:path";

import { CLIENT_ERROR_CODES } from "../../app/api/ApiError";
import { translations } from "../../app/locales";
import { schemas } from "../support/contract";

const APP_DIRECTORY = path.join(__dirname, "../../app");

const flattenEntries = (value, prefix = "") =>
  typeof value === "string"
    ? [[prefix, value]]
    : Object.entries(value).flatMap(([key, child]) => flattenEntries(child, prefix ? `${prefix}.${key}` : key));

const indonesian = new Map(flattenEntries(translations.id));
const english = new Map(flattenEntries(translations.en));

const hasKey = (key) => english.has(key) || english.has(`${key}_other`);

const listVariables = (text) => [...new Set(text.match(/(?<={{)\w+/g))].filter((name) => name !== "count").sort();

const listLiteralKeys = () =>
  fs
    .readdirSync(APP_DIRECTORY, { recursive: true })
    .filter((file) => /\.jsx?$/.test(file))
    .flatMap(
      (file) => fs.readFileSync(path.join(APP_DIRECTORY, file), "utf8").match(/(?<=\bt\(\s*")[\w.]+(?=")/g) ?? [],
    );

test("every English key exists in Indonesian", () => {
  expect([...english.keys()].filter((key) => !indonesian.has(key))).toEqual([]);
});

test("every Indonesian key exists in English", () => {
  expect([...indonesian.keys()].filter((key) => !english.has(key))).toEqual([]);
});

test("both languages interpolate the same variables", () => {
  const mismatchedKeys = [...english.keys()].filter(
    (key) =>
      indonesian.has(key) && listVariables(english.get(key)).join() !== listVariables(indonesian.get(key)).join(),
  );

  expect(mismatchedKeys).toEqual([]);
});

test("every literal key in the source has a translation", () => {
  const keys = listLiteralKeys();

  expect(keys).toContain("auth.phone.title");
  expect(keys.filter((key) => !hasKey(key))).toEqual([]);
});

test("every API error code has a message", () => {
  const codes = [...schemas.ErrorCode.enum, ...Object.values(CLIENT_ERROR_CODES)];

  expect(codes.filter((code) => !hasKey(`errors.${code}`))).toEqual([]);
});

test.each(["id", "en"])("no error code has two messages in %s", (language) => {
  const files = require(`../../app/locales/${language}`).default;
  const codes = [files.errors, ...Object.values(files).map((file) => file.errors ?? {})].flatMap(Object.keys);

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
