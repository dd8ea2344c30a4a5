import { createApiClient } from "./apiClient";
import { fillFields, followLink, openBackOffice, signInAsOperator, submitForm } from "./backOffice";

/** Calls `work(page)` on the dashboard of a signed-in operator, then closes the window. */
export const runAsOperator = async (browser, work) => {
  const { operatorPage, close } = await openBackOffice(browser);
  await signInAsOperator(operatorPage, createApiClient());
  await work(operatorPage);
  await close();
};

/** Runs the action `label` of the record at `path`, such as "tickets/details/<id>". `fields` are by label. */
export const runRecordAction = async (page, path, label, fields) => {
  await page.goto(`/admin/${path}`);
  await followLink(page, label);
  await fillFields(page, fields);
  await submitForm(page, label);
  await page.getByRole("status").waitFor();
};
