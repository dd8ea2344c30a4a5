import { expect } from "@playwright/test";

import { getButton } from "./controls";

export const getWrongCode = (code) => (code === "0000" ? "1111" : "0000");

export const enterHandoverCode = async (page, t, code) => {
  await page.getByRole("textbox").fill(code);
  await getButton(page, t("common.continue")).click();
};

/** Resolves to the latest SMS to `phone`, once the worker has sent one. */
export const waitForSms = async (api, phone) => {
  const path = `/dev/sms?phone=${encodeURIComponent(phone)}`;
  await expect.poll(async () => (await api.send("GET", path)).status).toBe(200);
  return (await api.get(path)).text;
};

export const findUrl = (text) => text.match(/http\S+/)[0];
