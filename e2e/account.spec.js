import { expect, getSmsCode, pressButton, test } from "./support";

test("a deletion request signs out, and signing in again cancels it", async ({ page, t, createUser, openApp }) => {
  const user = await createUser({ balance: 7_500 });
  await openApp(user, { route: "Account" });

  await pressButton(page, t("account.deletion.title"));
  await page.getByRole("switch", { name: t("account.deletion.forfeit.title", { amount: 7_500 }) }).click();
  await pressButton(page, t("account.deletion.submit"));
  await pressButton(page, t("account.deletion.confirm.action"));
  await expect(page.getByText(t("account.deletion.requested.title"))).toBeVisible();
  await pressButton(page, t("common.ok"));
  await expect(user.api.get("/me")).rejects.toThrow(/401/);

  await page.getByLabel(t("auth.phone.label")).fill(user.phone);
  await pressButton(page, t("auth.phone.submit"));
  await expect(page.getByLabel(t("auth.code.label"))).toBeVisible();
  await page.getByLabel(t("auth.code.label")).fill(await getSmsCode(user.phone));
  await pressButton(page, t("account.deletion.pending.keep"));

  await expect(page.getByText(t("account.deletion.cancelled"))).toBeVisible();
  await expect(page.getByText("Rp7.500", { exact: true })).toBeVisible();
});

test("the export holds the edited profile", async ({ page, t, createUser, openApp }) => {
  const user = await createUser({ balance: 50_000 });
  await openApp(user, { route: "Account" });
  await pressButton(page, t("account.profile.edit"));
  await page.getByLabel(t("auth.profile.email")).fill("sari@example.com");
  await pressButton(page, t("common.save"));
  await expect(page.getByText("sari@example.com")).toBeVisible();

  await Promise.all([page.waitForEvent("download"), pressButton(page, t("account.export.title"))]);

  const [file] = await page.evaluate(() => globalThis.sharedItems);
  expect(JSON.parse(file.content)).toMatchObject({
    profile: { phone: user.phone, email: "sari@example.com" },
    wallet: { balance: 50_000 },
  });
});
