import { expect } from "@playwright/test";

import { collectErrors } from "./pageChecks";
import { API_URL } from "./servers";

const DESKTOP = { width: 1280, height: 860 };

/** Opens the sign-in page in a desktop browser. `close` fails on console errors, such as a blocked inline script. */
export const openBackOffice = async (browser) => {
  const context = await browser.newContext({ baseURL: API_URL, viewport: DESKTOP, hasTouch: false });
  const page = await context.newPage();
  const errors = collectErrors(page);
  await page.goto("/admin/");
  const close = async () => {
    await context.close();
    expect(errors, "console errors").toEqual([]);
  };
  return { operatorPage: page, close };
};

export const followLink = (page, name) => page.getByRole("main").getByRole("link", { name, exact: true }).click();

export const openMenuItem = (page, name) =>
  page.getByRole("navigation", { name: "Main" }).getByRole("link", { name }).click();

export const submitForm = (page, name) => page.getByRole("button", { name, exact: true }).click();

export const fillFields = async (page, valuesByLabel) => {
  for (const [label, value] of Object.entries(valuesByLabel)) await page.getByLabel(label).fill(value);
};

export const signInAsOperator = async (page, api) => {
  const { email, password } = await api.post("/dev/operators");
  await fillFields(page, { Email: email, Password: password });
  await submitForm(page, "Sign in");
  await expect(page.getByRole("heading", { name: "Dashboard" })).toBeVisible();
};

export const importRestaurants = async (page, lines) => {
  await openMenuItem(page, "Restaurants");
  await followLink(page, "Import restaurants");
  const buffer = Buffer.from(lines.join("\r\n"));
  await page.getByLabel("File").setInputFiles({ name: "menu.csv", mimeType: "text/csv", buffer });
  await submitForm(page, "Import restaurants");
};
