import { expect } from "@playwright/test";

export const getButton = (page, name, options) =>
  page.getByRole("button", { name, ...options }).filter({ visible: true });

/** Presses the last match, because a sheet or dialog follows the screen that it covers in the DOM. */
export const pressButton = (page, name, options) => getButton(page, name, options).last().click();

export const expectText = (page, text, options) => expect(page.getByText(text).last()).toBeVisible(options);
