import { parsePlate } from "../../app/utils/plates";
import typedInputs from "../../test-data/typed-inputs.json";

test.each(typedInputs.plates)("parsePlate reads $input", ({ input, expected }) => {
  expect(parsePlate(input)).toBe(expected);
});
