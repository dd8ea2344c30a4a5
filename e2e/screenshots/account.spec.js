import { randomUUID } from "node:crypto";

import {
  expect,
  expectText,
  failRequests,
  holdRequests,
  navigate,
  pressButton,
  rewriteResponses,
  setOffline,
  test,
} from "../support";

const STATUS_PATH = "/me/deletion-request";
const SPENDING_PATH = "/wallet/spending";

test("account", async ({ page, t, createUser, openApp, capture }) => {
  const user = await createUser({ balance: 7_500 });
  await openApp(user, { route: "Account" });
  await expectText(page, t("account.profile.addEmail"));
  await capture("account");

  await pressButton(page, t("account.profile.edit"));
  await page.getByLabel(t("auth.profile.email")).fill("sari@");
  await pressButton(page, t("common.save"));
  await expectText(page, t("auth.profile.emailInvalid"));
  await capture("edit-profile");
  await pressButton(page, t("common.back"));
  await pressButton(page, t("account.profile.discard.confirm"));

  await holdRequests(page, "/me/export");
  await pressButton(page, t("account.export.title"));
  await page.getByRole("button", { name: t("account.deletion.title") }).scrollIntoViewIfNeeded();
  await page.mouse.wheel(0, 2000);
  await expectText(page, t("account.export.preparing"));
  await capture("account-exporting");

  await pressButton(page, t("account.deletion.title"));
  await page.getByRole("switch", { name: t("account.deletion.forfeit.title", { amount: 7_500 }) }).click();
  await capture("deletion-forfeit");
  await pressButton(page, t("account.deletion.submit"));
  await expectText(page, t("account.deletion.confirm.title"));
  await capture("deletion-confirmation");
});

test("deletion blocked", async ({ page, t, isExtreme, createUser, openApp, capture }) => {
  await rewriteResponses(page, STATUS_PATH, (status) => ({
    ...status,
    blockers: [...status.blockers, { type: "active_order", amount: 20_000, refId: randomUUID() }],
  }));
  await openApp(await createUser({ balance: isExtreme ? 20_000_000 : 248_500 }), { route: "DeleteAccount" });
  await expectText(page, t("account.deletion.blockers.title"));
  await capture("deletion-blocked");
});

test("deletion pending", async ({ page, t, createUser, openApp, capture }) => {
  const user = await createUser();
  await user.api.post(STATUS_PATH, {});
  await openApp(await createUser({ phone: user.phone }));
  await expectText(page, t("account.deletion.pending.titleWithDate", { date: "" }));
  await capture("deletion-pending");
});

test("spending", async ({ page, t, isExtreme, createUser, openApp, capture }) => {
  const factor = isExtreme ? 20 : 1;
  const amounts = { food: 412_000, bill: 305_000, ride: 186_500, qr_payment: 64_000, courier: 15_000 };
  await rewriteResponses(page, SPENDING_PATH, (summary) => ({
    ...summary,
    previousMonth: "2026-12",
    total: 982_500 * factor,
    promoSavings: 47_500 * factor,
    services: Object.entries(amounts).map(([service, amount]) => ({
      service,
      amount: amount * factor,
      paymentCount: Math.ceil(amount / 50_000),
    })),
  }));
  await openApp(await createUser({ balance: 248_500 }), { route: "Wallet" });
  await expectText(page, t("spending.saved", { amount: 47_500 * factor }));
  await capture("spending-card");

  await pressButton(page, t("spending.thisMonth"));
  await expectText(page, t("spending.total"));
  await capture("spending");

  await setOffline(page);
  await expectText(page, t("common.offline"));
  await page.getByText(t("spending.definition")).scrollIntoViewIfNeeded();
  await capture("spending-offline");
});

test("empty, loading and failed", async ({ page, t, createUser, openApp, capture }) => {
  await openApp(await createUser(), { route: "Spending" });
  await expectText(page, t("spending.none"));
  await capture("spending-empty");

  await failRequests(page, STATUS_PATH);
  await navigate(page, "DeleteAccount");
  await expect(page.getByRole("progressbar").last()).toBeVisible();
  await capture("deletion-loading");
  await expectText(page, t("common.loadFailed"));
  await capture("deletion-failed");
});
