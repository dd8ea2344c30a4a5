import { API_URL } from "./servers";

const OPERATOR = { email: "operator@serba.test", password: "development-only" };

/** Opens the back office's dashboard in a new desktop window, signed in. */
export const openBackOffice = async (browser) => {
  const page = await browser.newPage({ viewport: { width: 1280, height: 800 }, isMobile: false });
  await page.goto(`${API_URL}/admin/`);
  await page.getByLabel("Email").fill(OPERATOR.email);
  await page.getByLabel("Password").fill(OPERATOR.password);
  await page.getByRole("button", { name: "Sign in" }).click();
  await page.getByRole("heading", { name: "Dashboard" }).waitFor();
  return page;
};

/** Runs the action `label` of the record at `path`, such as "tickets/details/<id>". `fields` are by label. */
export const runOperatorAction = async (page, path, label, fields) => {
  await page.goto(`${API_URL}/admin/${path}`);
  await page.getByRole("link", { name: label, exact: true }).click();
  for (const [fieldLabel, value] of Object.entries(fields)) await page.getByLabel(fieldLabel).fill(value);
  await page.getByRole("button", { name: label, exact: true }).click();
  await page.getByRole("status").waitFor();
};
