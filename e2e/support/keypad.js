import { TEST_PIN } from "./users";

export const enterPin = async (page, pin = TEST_PIN) => {
  for (const digit of pin) await page.getByRole("button", { name: digit, exact: true }).click();
};
