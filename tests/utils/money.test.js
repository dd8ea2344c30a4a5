import { formatAmountInput, formatRupiah, formatSignedRupiah, parseAmount } from "../../app/utils/money";
import typedInputs from "../../test-data/typed-inputs.json";

describe("parseAmount", () => {
  test.each(typedInputs.amounts)("parses $input as $expected", ({ input, expected }) => {
    expect(parseAmount(input)).toBe(expected);
  });

  test.each(["", "Rp", "50.5", "5.0000", "1e5", "50rb", "9".repeat(13)])("returns null for %j", (input) => {
    expect(parseAmount(input)).toBeNull();
  });
});

describe("formatRupiah", () => {
  test.each([
    [0, "Rp0"],
    [500, "Rp500"],
    [20_000_000, "Rp20.000.000"],
    [-4_000, "\u2212Rp4.000"],
  ])("formats %d as %s", (amount, expected) => {
    expect(formatRupiah(amount)).toBe(expected);
  });
});

test("formatSignedRupiah prefixes a credit with a plus sign", () => {
  expect(formatSignedRupiah(50_000)).toBe("+Rp50.000");
});

describe("formatAmountInput", () => {
  const typeCharacters = (characters) =>
    [...characters].reduce((text, character) => formatAmountInput(text + character, text), "");

  test.each(typedInputs.amounts)("typing $input one character at a time yields $expected", ({ input, expected }) => {
    expect(parseAmount(typeCharacters(input))).toBe(expected);
  });

  test.each(typedInputs.amounts)("pasting $input yields $expected", ({ input, expected }) => {
    expect(parseAmount(formatAmountInput(input, ""))).toBe(expected);
  });

  test("groups digits while typing", () => {
    expect(typeCharacters("1250000")).toBe("1.250.000");
  });

  test("regroups digits after a deletion", () => {
    expect(formatAmountInput("50.00", "50.000")).toBe("5.000");
  });

  test("keeps a fractional amount that replaces text of a similar length", () => {
    expect(formatAmountInput("50000.50", "100.000")).toBe("50000.50");
  });
});
