import { createParcelForm, parseWeightKg } from "../../app/utils/parcelForm";

test.each([
  ["2,5", 2.5],
  ["2.5", 2.5],
  ["2,", 2],
  [" 3 kg", 3],
  ["1", 1],
  ["20", 20],
])("reads the weight %j as %d kg", (text, expectedWeightKg) => {
  expect(parseWeightKg(text)).toBe(expectedWeightKg);
});

test.each(["", "0,5", "20,1", "-2", "1.000", "2,5,5", "1e1", "dua"])("refuses the weight %j", (text) => {
  expect(parseWeightKg(text)).toBeNull();
});

test("a repeated parcel keeps its delivery code", () => {
  expect(createParcelForm({ hasHandoverCode: true }).hasHandoverCode).toBe(true);
});
