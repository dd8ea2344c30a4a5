import { dropResponses, enterPin, expect, expectText, getSmsCode, pressButton, test, TEST_PIN } from "./support";
import {
  confirmPayment,
  enableBiometrics,
  fillTransfer,
  fillWithdrawal,
  getSampleQrCodes,
  simulateDevice,
  WRONG_PIN,
} from "./support/payments";

const NEW_PIN = "583920";

const getBalance = async (user) => (await user.api.get("/wallet")).balance;

test("acceptance 5: Transfer", async ({ page, t, createUser, openApp, openSecondApp }) => {
  const sender = await createUser({ balance: 200_000 });
  const recipient = await createUser({ name: "Dewi Lestari" });
  const recipientPage = await openSecondApp(recipient, { route: "Wallet" });
  await openApp(sender);

  await pressButton(page, t("wallet.transfer"));
  await fillTransfer(page, t, { phone: recipient.phone.replace("+62", "0"), amount: "50.000" });
  await expectText(page, "De** Le*****");
  await confirmPayment(page, t("payments.transfer.send"));

  await expectText(page, t("payments.results.transfer_out.success.title"));
  await pressButton(page, t("common.done"));
  await expectText(page, "Rp150.000");
  await expectText(recipientPage, "+Rp50.000");
  expect((await recipient.api.get("/wallet/transactions")).items).toMatchObject([
    { type: "transfer_in", amount: 50_000 },
  ]);
});

test("acceptance 6: PIN lockout", async ({ page, t, api, createUser, openApp }) => {
  const sender = await createUser({ balance: 200_000 });
  const { phone } = await createUser();
  const sendTransfer = () =>
    sender.api.send("POST", "/wallet/transfers", { recipientPhone: phone, amount: 50_000, pin: TEST_PIN });
  await openApp(sender, { route: "Transfer" });
  await fillTransfer(page, t, { phone, amount: "50000" });
  await pressButton(page, `${t("payments.transfer.send")}, Rp`);

  for (const attemptsLeft of [4, 3, 2, 1]) {
    await enterPin(page, WRONG_PIN);
    await expectText(page, t("errors.wrong_pin", { attemptsLeft }));
  }
  await enterPin(page, WRONG_PIN);

  await expect(page.getByRole("timer")).toHaveText(/^(30:00|29:\d\d)$/);
  await api.post("/dev/clock", { advanceSeconds: 25 * 60 });
  expect((await sendTransfer()).body.code).toBe("wallet_frozen");
  await api.post("/dev/clock", { advanceSeconds: 5 * 60 });
  expect((await sendTransfer()).body.status).toBe("success");
});

test("a transfer whose response is lost is made once", async ({ page, t, createUser, openApp }) => {
  const sender = await createUser({ balance: 200_000 });
  await openApp(sender, { route: "Transfer" });
  await fillTransfer(page, t, { phone: (await createUser()).phone, amount: "50000" });
  await dropResponses(page, "/wallet/transfers");

  await confirmPayment(page, t("payments.transfer.send"));

  await expectText(page, t("payments.results.transfer_out.success.title"));
  expect(await getBalance(sender)).toBe(150_000);
});

test("a user without a PIN creates one and the transfer continues", async ({ page, t, createUser, openApp }) => {
  await openApp(await createUser({ balance: 200_000, pin: null }), { route: "Transfer" });
  await fillTransfer(page, t, { phone: (await createUser()).phone, amount: "50000" });

  await confirmPayment(page, t("payments.transfer.send"), NEW_PIN);
  await enterPin(page, NEW_PIN);

  await expectText(page, t("payments.results.transfer_out.success.title"));
});

test("biometrics confirm a transfer", async ({ page, t, createUser, openApp }) => {
  const sender = await createUser({ balance: 200_000 });
  await enableBiometrics(page, sender);
  await openApp(sender, { route: "Transfer" });
  await fillTransfer(page, t, { phone: (await createUser()).phone, amount: "50000" });

  await pressButton(page, `${t("payments.transfer.send")}, Rp`);

  await expectText(page, t("payments.results.transfer_out.success.title"));
});

test("a PIN reset blocks transfers for 24 hours", async ({ page, t, createUser, openApp }) => {
  const sender = await createUser({ balance: 200_000 });
  await openApp(sender, { route: "Transfer" });
  await fillTransfer(page, t, { phone: (await createUser()).phone, amount: "50000" });
  await pressButton(page, `${t("payments.transfer.send")}, Rp`);

  await pressButton(page, t("security.pin.forgot"));
  await pressButton(page, t("common.continue"));
  await enterPin(page, NEW_PIN + NEW_PIN);
  await expectText(page, t("auth.code.notReceived"));
  await page.getByLabel(t("auth.code.label")).fill(await getSmsCode(sender.phone));
  await pressButton(page, t("common.done"));

  await expectText(page, t("errors.payouts_blocked", { remainingSeconds: 24 * 3600 }));
});

test("the lock of a cold start opens with the PIN", async ({ page, t, createUser, openApp }) => {
  const user = await createUser({ balance: 200_000 });
  await enableBiometrics(page, user, { lastUsedAt: Date.now() - 6 * 60_000 });
  await simulateDevice(page, "simulatedBiometrics", { status: "failed" });
  await openApp(user);
  await expectText(page, t("security.lock.title"));

  await enterPin(page);

  await expect(page.getByText(t("security.lock.title"))).toBeHidden();
});

test("a scanned code is paid with a tip", async ({ page, t, api, createUser, openApp }) => {
  const user = await createUser({ balance: 200_000 });
  await simulateDevice(page, "simulatedCamera", { payload: (await getSampleQrCodes(api)).tip });
  await openApp(user, { route: "QrPay" });

  await page.getByLabel(t("payments.qr.tipLabel")).fill("5000");
  await pressButton(page, t("common.continue"));
  await confirmPayment(page, t("payments.qr.pay"));

  await expectText(page, t("payments.results.payment.success.title"));
  expect(await getBalance(user)).toBe(165_000);
});

test("another user's QR code from the gallery is paid as a transfer", async ({ page, t, createUser, openApp }) => {
  const recipient = await createUser();
  await simulateDevice(page, "simulatedCamera", {
    galleryPayload: (await recipient.api.get("/wallet/qr-code")).payload,
  });
  await openApp(await createUser({ balance: 200_000 }), { route: "QrPay" });

  await pressButton(page, t("payments.qr.gallery"));
  await page.getByLabel(t("payments.amount.label")).fill("20000");
  await pressButton(page, t("common.continue"));
  await confirmPayment(page, t("payments.qr.pay"));

  await expectText(page, t("payments.results.transfer_out.success.title"));
  expect(await getBalance(recipient)).toBe(20_000);
});

for (const [action, status, balance] of [
  ["confirm", "success", 100_000],
  ["fail", "failed", 200_000],
]) {
  test(`a withdrawal is held until it ends as ${status}`, async ({ page, t, api, createUser, openApp }) => {
    const user = await createUser({ balance: 200_000 });
    await openApp(user, { route: "Wallet" });
    await pressButton(page, t("payments.withdrawal.title"));
    await fillWithdrawal(page, t, { accountNumber: "123 456 7895", amount: "100000" });
    await confirmPayment(page, t("payments.withdrawal.submit"));
    await expectText(page, t("payments.results.withdrawal.pending.title"));

    const [withdrawal] = (await user.api.get("/wallet/transactions")).items;
    await api.post(`/dev/withdrawals/${withdrawal.refId}/${action}`);

    await expectText(page, t(`payments.results.withdrawal.${status}.title`));
    expect(await user.api.get("/wallet")).toMatchObject({ balance, heldAmount: 0 });
  });
}
