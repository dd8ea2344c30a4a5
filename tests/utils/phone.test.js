import { formatPhoneNumber, parsePhoneNumber } from "../../app/utils/phone";
import typedInputs from "../../test-data/typed-inputs.json";

describe("parsePhoneNumber", () => {
  test.each(typedInputs.phone_numbers)("parses $input as $expected", ({ input, expected }) => {
    expect(parsePhoneNumber(input)).toBe(expected);
  });

  test.each(["+62 (0)812 3450 0123", "(+62) 812.3450.0123"])("ignores the punctuation in %s", (input) => {
    expect(parsePhoneNumber(input)).toBe("+6281234500123");
  });

  test.each(["", "0812345OO123"])("returns null for %j", (input) => {
    expect(parsePhoneNumber(input)).toBeNull();
  });
});

test("formatPhoneNumber uses the national format", () => {
  expect(formatPhoneNumber("+6281234500123")).toBe("0812-3450-0123");
});
