import { dropResponses, expect, expectText, getBalance, pressButton, test } from "./support";
import { confirmPayment, fillTransfer, fillWithdrawal, getSampleQrCodes, simulateDevice } from "./support/payments";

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

test("a transfer whose response is lost is made once", async ({ page, t, createUser, openApp }) => {
  const sender = await createUser({ balance: 200_000 });
  await openApp(sender, { route: "Transfer" });
  await fillTransfer(page, t, { phone: (await createUser()).phone, amount: "50000" });
  await dropResponses(page, "/wallet/transfers");

  await confirmPayment(page, t("payments.transfer.send"));

  await expectText(page, t("payments.results.transfer_out.success.title"));
  expect(await getBalance(sender)).toBe(150_000);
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
