import i18n from "../../app/locales";
import { formatDayLabel, formatTime, formatUpdatedAt } from "../../app/utils/dates";

beforeEach(async () => {
  await i18n.changeLanguage("id");
});

test.each([
  ["id", "09.41"],
  ["en", "09:41"],
])("formatTime uses the separator of %s", async (language, expected) => {
  await i18n.changeLanguage(language);

  expect(formatTime("2027-01-11T09:41:00")).toBe(expected);
});

test.each([
  ["2027-01-11T00:00:00", "Hari ini"],
  ["2027-01-10T23:59:00", "Kemarin"],
  ["2026-12-31T12:00:00", "31 Desember 2026"],
])("formatDayLabel labels %s as %s", (timestamp, expected) => {
  expect(formatDayLabel(timestamp)).toBe(expected);
});

test.each([
  ["2027-01-11T09:12:00", "Diperbarui pukul 09.12."],
  ["2027-01-09T19:20:00", "Diperbarui 9 Jan, 19.20."],
])("formatUpdatedAt describes %s as %s", (timestamp, expected) => {
  expect(formatUpdatedAt(timestamp)).toBe(expected);
});
