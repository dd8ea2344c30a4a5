import { expect } from "@playwright/test";

// The browser itself logs these for a refused or interrupted request, which the app handles.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;
const UNNAMED_CONTROL_PATTERN =
  /^\s*- (button|link|textbox|searchbox|checkbox|radio|switch|tab|slider)( \[[^\]]+\])*(:|$)/;

/** Returns an array that receives the page's console errors and uncaught exceptions. */
export const collectErrors = (page) => {
  const errors = [];
  page.on("pageerror", (error) => errors.push(error.stack ?? error.message));
  page.on("console", (message) => {
    if (message.type() === "error" && !NETWORK_LOG_PATTERN.test(message.text())) errors.push(message.text());
  });
  return errors;
};

export const expectNamedControls = async (page) => {
  const lines = (await page.locator("body").ariaSnapshot()).split("\n");
  const unnamedControls = lines.flatMap((line, index) =>
    UNNAMED_CONTROL_PATTERN.test(line) ? [`${line.trim()} (after ${lines[index - 1]?.trim()})`] : [],
  );
  expect.soft(unnamedControls, "controls without an accessible name").toEqual([]);
};
