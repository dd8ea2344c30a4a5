import { CLIENT_ERROR_CODES } from "../../app/api/ApiError";
import { translations } from "../../app/locales";
import { readAppSource } from "../support/appSource";
import { schemas } from "../support/contract";

const PLACEHOLDER_PATTERN = /\${[^}]+}/g;

const flattenEntries = (value, prefix = "") =>
  typeof value === "string"
    ? [[prefix, value]]
    : Object.entries(value).flatMap(([key, child]) => flattenEntries(child, prefix ? `${prefix}.${key}` : key));

const indonesian = new Map(flattenEntries(translations.id));
const english = new Map(flattenEntries(translations.en));

const hasKey = (key) => english.has(key) || english.has(`${key}_other`);

const listVariables = (text) => [...new Set(text.match(/(?<={{)\w+/g))].filter((name) => name !== "count").sort();

const source = readAppSource();
const errorCodes = [...schemas.ErrorCode.enum, ...Object.values(CLIENT_ERROR_CODES)];

const listLiteralKeys = () => source.match(/(?<=\bt\(\s*")[\w.]+(?=")/g);

/** Returns a pattern for each dotted string and template in the source. A placeholder matches one key segment. */
const listKeyPatterns = () =>
  [...new Set(source.match(/(?<=["`])(\w+|\${\w+})(\.(\w|\${[^}`]+})+)+(?=["`])/g))]
    .filter((reference) => /[a-z]/.test(reference.replace(PLACEHOLDER_PATTERN, "")))
    .map((reference) => reference.split(PLACEHOLDER_PATTERN).join("\\w+").replaceAll(".", "\\."))
    // A key may continue with a plural or context suffix, or below a key prefix.
    .map((pattern) => new RegExp(`^${pattern}($|[_.])`));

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

test("every translation key is referenced in the source", () => {
  const patterns = listKeyPatterns();
  const keys = [...english.keys()].filter((key) => !key.includes("errors."));

  expect(keys.filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});

test("every API error code has a message", () => {
  expect(errorCodes.filter((code) => !hasKey(`errors.${code}`))).toEqual([]);
});

test("every error message has an error code", () => {
  const codes = Object.keys(translations.en.errors).map((key) => key.replace(/_(one|other)$/, ""));

  expect(codes.filter((code) => !errorCodes.includes(code))).toEqual([]);
});

test.each(["id", "en"])("no error code has two messages in %s", (language) => {
  const files = require(`../../app/locales/${language}`).default;
  const codes = [files.errors, ...Object.values(files).map((file) => file.errors ?? {})].flatMap(Object.keys);

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
