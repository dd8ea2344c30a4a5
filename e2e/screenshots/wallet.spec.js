import { randomUUID } from "node:crypto";

import { expectText, failRequests, holdRequests, LONG_NAME, rewriteResponses, setOffline, test } from "../support";
import { buyElectricityToken } from "../support/bills";

const HOUR_MS = 60 * 60 * 1000;
const WALLET_PATHS = /^\/wallet/;

const listSampleTransactions = (isExtreme) =>
  [
    {
      type: "payment",
      source: "ride",
      variant: "motorcycle",
      status: "pending",
      amount: 16_000,
      title: "Grand Indonesia",
    },
    {
      type: "transfer_in",
      source: "transfer",
      isCredit: true,
      amount: isExtreme ? 10_000_000 : 50_000,
      counterpartyName: isExtreme ? LONG_NAME : "Dewi Lestari",
      counterpartyPhone: "+6281234500123",
      note: "Patungan kopi",
    },
    { type: "payment", source: "bill", variant: "electricity", amount: 102_500 },
    { type: "payment", source: "food", status: "failed", amount: 64_000, title: "Dapur Bu Sari" },
    { type: "topup", source: "topup", variant: "bca", isCredit: true, amount: 300_000 },
  ].map((fields, index) => ({
    id: randomUUID(),
    refId: randomUUID(),
    status: "success",
    createdAt: new Date(Date.now() - (index < 2 ? index : 24 + index) * HOUR_MS).toISOString(),
    ...fields,
  }));

test("wallet with history", async ({ page, t, isExtreme, createUser, openApp, capture }) => {
  await rewriteResponses(page, "/wallet", (wallet) => ({ ...wallet, heldAmount: 16_000 }));
  await rewriteResponses(page, "/wallet/transactions", (body) => ({
    ...body,
    items: listSampleTransactions(isExtreme),
  }));
  await rewriteResponses(page, "/wallet/spending", (summary) => ({
    ...summary,
    total: 102_500,
    services: [{ service: "bill", amount: 102_500, paymentCount: 1 }],
  }));
  await openApp(await createUser({ balance: isExtreme ? 20_000_000 : 248_500 }), { route: "Wallet" });
  await expectText(page, "Dapur Bu Sari");
  await capture("wallet");

  await setOffline(page);
  await expectText(page, t("common.offline"));
  await page.getByText("Dapur Bu Sari").scrollIntoViewIfNeeded();
  await capture("wallet-offline");

  await page.getByText(isExtreme ? "Patungan kopi" : "Grand Indonesia").click();
  await expectText(page, t("wallet.detail.title"));
  await capture("transaction");
});

test("wallet with a pending bill", async ({ page, t, createUser, openApp, capture }) => {
  const user = await createUser({ balance: 248_500 });
  await buyElectricityToken(user, { suffix: "8888" });
  await openApp(user, { route: "Wallet" });
  await page.getByText(t("bills.statuses.pending")).scrollIntoViewIfNeeded();
  await capture("wallet-pending-bill");
});

test("wallet empty and frozen", async ({ page, t, createUser, openApp, capture }) => {
  await rewriteResponses(page, "/wallet", (wallet) => ({ ...wallet, status: "frozen", frozenForSeconds: 1800 }));
  await openApp(await createUser(), { route: "Wallet" });
  await expectText(page, t("wallet.empty.title"));
  await capture("wallet-empty-frozen");
});

test("wallet loading", async ({ page, t, createUser, openApp, capture }) => {
  await holdRequests(page, WALLET_PATHS);
  await openApp(await createUser(), { route: "Wallet" });
  await expectText(page, t("wallet.filters.payments"));
  await capture("wallet-loading");
});

test("wallet read failure", async ({ page, t, createUser, openApp, capture }) => {
  await failRequests(page, WALLET_PATHS);
  await openApp(await createUser(), { route: "Wallet" });
  await expectText(page, t("common.loadFailed"));
  await capture("wallet-failed");
});

test("top-up", async ({ page, t, api, isExtreme, createUser, openApp, capture }) => {
  const user = await createUser();
  const continueButton = page.getByRole("button", { name: t("common.continue") });
  await openApp(user, { route: "TopUp" });
  await page.getByLabel(t("wallet.topUp.amount")).fill("5000");
  await continueButton.click();
  await expectText(page, t("errors.topup_below_minimum", { minAmount: 10_000 }));
  await capture("topup-refused");

  await page.getByLabel(t("wallet.topUp.amount")).fill(isExtreme ? "20000000" : "100000");
  await capture("topup");

  await continueButton.click();
  await expectText(page, t("wallet.topUp.pending.title"));
  await capture("topup-pending");

  const { items } = await user.api.get("/wallet/transactions");
  await api.post(`/dev/topups/${items[0].refId}/confirm`);
  await expectText(page, t("wallet.topUp.success.message"));
  await capture("topup-success");
});

test("top-up still pending, then failed", async ({ page, t, api, createUser, openApp, capture }) => {
  const user = await createUser();
  const topup = await user.api.post("/wallet/topups", { amount: 50_000, method: "retail_outlet" });
  await page.clock.install();
  await openApp(user, { route: "TopUpStatus", params: { topupId: topup.id } });
  await expectText(page, t("wallet.topUp.pending.title"));
  await page.clock.fastForward("10:00");
  await page.getByText(t("wallet.topUp.checkAgain")).scrollIntoViewIfNeeded();
  await capture("topup-still-pending");

  await page.getByText(t("wallet.topUp.checkAgain")).click();
  await api.post(`/dev/topups/${topup.id}/fail`);
  await expectText(page, t("wallet.topUp.failed.title"));
  await capture("topup-failed");
});

test("top-up outcome unknown", async ({ page, t, createUser, openApp, capture }) => {
  await failRequests(page, "/wallet/topups");
  await holdRequests(page, /^\/idempotency-keys/);
  await openApp(await createUser(), { route: "TopUp", params: { amount: 15_000 } });
  await page.getByRole("button", { name: `${t("common.continue")}, Rp15.000` }).click();
  await expectText(page, t("payments.checking"));
  await capture("topup-checking");
});
