import { enterPin, expect, expectText, getSmsCode, pressButton, test, TEST_PIN } from "./support";
import { advanceServerClock } from "./support/clock";
import { confirmPayment, enableBiometrics, fillTransfer, simulateDevice, WRONG_PIN } from "./support/payments";

const NEW_PIN = "583920";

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
  await advanceServerClock(api, 25 * 60);
  expect((await sendTransfer()).body.code).toBe("wallet_frozen");
  await advanceServerClock(api, 5 * 60);
  expect((await sendTransfer()).body.status).toBe("success");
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
