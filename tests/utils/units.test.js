import i18n from "../../app/locales";
import { formatCountdown, formatDistance, formatDuration } from "../../app/utils/units";

test.each([
  ["id", "4,0 km"],
  ["en", "4.0 km"],
])("formatDistance uses the decimal separator of %s", async (language, expected) => {
  await i18n.changeLanguage(language);

  expect(formatDistance(4)).toBe(expected);
});

test.each([
  [10, "1 mnt"],
  [840, "14 mnt"],
  [3590, "1 jam"],
  [3900, "1 jam 5 mnt"],
])("formatDuration formats %d seconds as %s", async (seconds, expected) => {
  await i18n.changeLanguage("id");

  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  [245, "4:05"],
  [-1, "0:00"],
])("formatCountdown formats %d seconds as %s", (seconds, expected) => {
  expect(formatCountdown(seconds)).toBe(expected);
});
