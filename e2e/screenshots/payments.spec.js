import {
  dropResponses,
  expectText,
  failRequests,
  holdRequests,
  navigate,
  pressButton,
  setOffline,
  test,
  TEST_PIN,
} from "../support";
import { confirmPayment, fillTransfer, fillWithdrawal, getSampleQrCodes, simulateDevice } from "../support/payments";

const LONG_NOTE = "Patungan kado pernikahan Mbak Kusumawardhani dan uang makan malam keluarga besar hari Sabtu";

const scenario = test.extend({
  user: async ({ createUser, isExtreme }, use) => use(await createUser({ balance: isExtreme ? 20_000_000 : 248_500 })),
  amount: ({ isExtreme }, use) => use(isExtreme ? "10000000" : "50000"),
});

scenario("transfer", async ({ page, t, user, amount, isExtreme, createUser, openApp, capture }) => {
  const { phone } = await createUser(isExtreme ? {} : { name: "Dewi Lestari" });
  await openApp(user, { route: "Transfer" });
  await page.getByLabel(t("payments.transfer.phone")).fill("081299990000");
  await pressButton(page, t("common.continue"));
  await expectText(page, t("errors.recipient_not_found"));
  await capture("transfer-1-unknown");

  await fillTransfer(page, t, { phone, amount: "10000001" });
  await capture("transfer-2-limit");
  await page.getByLabel(t("payments.amount.label")).fill(amount);
  await page.getByLabel(t("payments.transfer.note")).fill(isExtreme ? LONG_NOTE : "Patungan kopi");
  await capture("transfer-3-amount");
  await pressButton(page, t("common.continue"));
  await capture("transfer-4-review");

  await setOffline(page);
  await expectText(page, t("common.offline"));
  await capture("transfer-5-offline");
  await setOffline(page, false);
  await confirmPayment(page, t("payments.transfer.send"));
  await expectText(page, t("payments.results.transfer_out.success.title"));
  await capture("transfer-6-receipt");

  await pressButton(page, t("common.done"));
  await navigate(page, "Transfer");
  await expectText(page, t("payments.transfer.recent"));
  await capture("transfer-7-recent");
});

scenario("transfer refusals", async ({ page, t, createUser, openApp, capture }) => {
  const { phone } = await createUser();
  await holdRequests(page, "/wallet/recent-recipients");
  await openApp(await createUser({ balance: 35_000 }), { route: "Transfer" });
  await capture("transfer-8-loading");
  await fillTransfer(page, t, { phone, amount: "50000" });
  await expectText(page, t("errors.insufficient_balance", { missingAmount: 15_000 }));
  await capture("transfer-9-insufficient");

  await pressButton(page, t("common.back"));
  await page.getByLabel(t("payments.amount.label")).fill("20000");
  await pressButton(page, t("common.continue"));
  await dropResponses(page, "/wallet/transfers");
  await holdRequests(page, /idempotency-keys/);
  await confirmPayment(page, t("payments.transfer.send"));
  await expectText(page, t("payments.checking"));
  await capture("transfer-9-unknown-outcome");
});

scenario("QR Pay", async ({ page, t, api, user, openApp, capture }) => {
  const codes = await getSampleQrCodes(api);
  const scanCode = (payload) => simulateDevice(page, "simulatedCamera", { payload, hasSampleCodes: false });
  await scanCode(null);
  await openApp(user, { route: "QrPay" });
  await expectText(page, t("payments.qr.instruction"));
  await capture("qr-1-scan");
  await scanCode(codes.unknown);
  await expectText(page, "Toko Sumber Rejeki");
  await capture("qr-2-unknown-merchant");

  await scanCode(codes.tip);
  await pressButton(page, "Rp5.000");
  await capture("qr-3-tip");
  await scanCode(codes.fee);
  await pressButton(page, t("common.back"));
  await expectText(page, "Rp350");
  await capture("qr-4-fee");
  await confirmPayment(page, t("payments.qr.pay"));
  await expectText(page, t("payments.results.payment.success.title"));
  await capture("qr-5-receipt");

  await navigate(page, "OwnQr");
  await expectText(page, t("payments.qr.own.message"));
  await capture("qr-6-own");
});

for (const [permission, titleKey] of Object.entries({ undetermined: "title", denied: "deniedTitle" })) {
  scenario(`camera ${permission}`, async ({ page, t, user, openApp, capture }) => {
    await simulateDevice(page, "simulatedCamera", { permission });
    await openApp(user, { route: "QrPay" });
    await expectText(page, t(`payments.qr.permission.${titleKey}`));
    await capture(`qr-7-${permission}`);
  });
}

scenario("withdrawal", async ({ page, t, api, user, amount, openApp, capture }) => {
  const account = { bank: "mandiri", accountNumber: "1370012345675", holderName: "SARI WULANDARI" };
  await user.api.post("/wallet/withdrawals", { ...account, amount: 25_000, pin: TEST_PIN });
  await openApp(user, { route: "Wallet" });
  await expectText(page, "Rp25.000");
  await capture("withdrawal-0-wallet");
  await page.getByRole("button", { name: t("payments.withdrawal.title"), exact: true }).click();
  await page.getByLabel(t("payments.withdrawal.accountNumber")).fill("1234560000");
  await pressButton(page, t("payments.withdrawal.checkAccount"));
  await expectText(page, t("errors.bank_account_not_found"));
  await capture("withdrawal-1-account");

  await fillWithdrawal(page, t, { accountNumber: "1234567891", amount: "500" });
  await capture("withdrawal-2-amount");
  await page.getByLabel(t("payments.amount.label")).fill(amount);
  await pressButton(page, t("common.continue"));
  await capture("withdrawal-3-review");
  await confirmPayment(page, t("payments.withdrawal.submit"));
  await expectText(page, t("payments.results.withdrawal.pending.title"));
  await capture("withdrawal-4-pending");

  await api.post(`/dev/withdrawals/${(await user.api.get("/wallet/transactions")).items[0].refId}/fail`);
  await expectText(page, t("payments.results.withdrawal.failed.title"));
  await capture("withdrawal-5-failed");
});

scenario("read failure", async ({ page, t, user, openApp, capture }) => {
  await failRequests(page, "/wallet/withdrawal-options");
  await openApp(user, { route: "Withdrawal" });
  await expectText(page, t("common.loadFailed"));
  await capture("withdrawal-6-read-failed");
});
