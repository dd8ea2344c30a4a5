import { formatInGroups, getPhonePrefix, parseCustomerNumber } from "../../app/utils/customerNumbers";

const METER_FORMAT = { type: "meter", minLength: 11, maxLength: 12 };

test.each([
  ["0423 5567 890", "04235567890"],
  ["0423-5567-8901", "042355678901"],
  ["\u202a0423.5567\u2011890\u202c", "04235567890"],
  ["0423556789", null],
  ["0423556789012", null],
  ["0423556789O", null],
])("parses the meter number %j as %j", (text, expected) => {
  expect(parseCustomerNumber(text, METER_FORMAT)).toBe(expected);
});

test("parses a phone number to its national form", () => {
  expect(parseCustomerNumber("+62 812-3450-0123", { type: "phone" })).toBe("081234500123");
});

test.each([
  ["0817", "0817"],
  ["817", "0817"],
  ["+62 817", "0817"],
  ["+62 (0)817 1234", "0817"],
  ["081", null],
  ["+62", null],
])("reads the prefix of %j as %j", (text, expected) => {
  expect(getPhonePrefix(text)).toBe(expected);
});

test.each([
  ["14235567890", "1423 5567 890"],
  ["0001234567891", "0001 2345 67891"],
])("groups %j as %j", (number, expected) => {
  expect(formatInGroups(number)).toBe(expected);
});
