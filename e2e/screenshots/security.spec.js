import { enterPin, expectText, getSmsCode, navigate, pressButton, setOffline, test, TEST_PIN } from "../support";
import { enableBiometrics, fillTransfer, simulateDevice, WRONG_PIN } from "../support/payments";

const NEW_PIN = "583920";

const openPinSheet = async (page, t, recipient) => {
  await fillTransfer(page, t, { phone: recipient.phone, amount: "50000" });
  await pressButton(page, `${t("payments.transfer.send")}, Rp`);
};

test("PIN sheet", async ({ page, t, createUser, openApp, capture }) => {
  const user = await createUser({ balance: 248_500 });
  await enableBiometrics(page, user);
  await simulateDevice(page, "simulatedBiometrics", { status: "failed" });
  await openApp(user, { route: "Transfer" });
  await openPinSheet(page, t, await createUser());
  await enterPin(page, WRONG_PIN.slice(0, 3));
  await capture("sheet-1-entry");
  await enterPin(page, WRONG_PIN.slice(3));
  await expectText(page, t("errors.wrong_pin", { attemptsLeft: 4 }));
  await capture("sheet-2-wrong");
  await enterPin(page, WRONG_PIN.repeat(4));
  await expectText(page, t("security.frozen.message"));
  await capture("sheet-3-frozen");

  await pressButton(page, t("security.pin.forgot"));
  await capture("sheet-4-reset");
  await pressButton(page, t("common.continue"));
  await enterPin(page, NEW_PIN.repeat(2));
  await expectText(page, t("auth.code.notReceived"));
  await capture("sheet-5-code");
  await page.getByLabel(t("auth.code.label")).fill(await getSmsCode(user.phone));
  await expectText(page, t("security.reset.doneTitle"));
  await capture("sheet-6-done");
});

test("first PIN", async ({ page, t, createUser, openApp, capture }) => {
  await openApp(await createUser({ balance: 248_500, pin: null }), { route: "Transfer" });
  await openPinSheet(page, t, await createUser());
  await enterPin(page, "123456");
  await expectText(page, t("errors.weak_pin"));
  await capture("sheet-7-first-pin");
});

test("change PIN", async ({ page, t, createUser, openApp, capture }) => {
  await openApp(await createUser(), { route: "ChangePin" });
  await expectText(page, t("security.change.currentTitle"));
  await capture("change-1-current");
  await enterPin(page, TEST_PIN);
  await expectText(page, t("security.pin.newTitle"));
  await capture("change-2-new");
  await enterPin(page, NEW_PIN);
  await expectText(page, t("auth.pin.confirmTitle"));
  await capture("change-3-repeat");
});

test("payout block after a reset", async ({ page, t, createUser, openApp, capture }) => {
  const user = await createUser({ balance: 248_500 });
  const remainingSeconds = 24 * 60 * 60;
  await openApp(user, { route: "ResetPin" });
  await pressButton(page, t("common.continue"));
  await enterPin(page, NEW_PIN.repeat(2));
  await expectText(page, t("auth.code.notReceived"));
  await page.getByLabel(t("auth.code.label")).fill(await getSmsCode(user.phone));
  await pressButton(page, t("common.done"));
  await navigate(page, "Wallet");
  await expectText(page, t("wallet.payoutsBlocked", { remainingSeconds }));
  await capture("blocked-1-wallet");

  await navigate(page, "Transfer");
  await fillTransfer(page, t, { phone: (await createUser()).phone, amount: "50000" });
  await expectText(page, t("errors.payouts_blocked", { remainingSeconds }));
  await capture("blocked-2-review");
});

test("lock", async ({ page, t, createUser, openApp, capture }) => {
  const user = await createUser();
  await enableBiometrics(page, user, { lastUsedAt: 1 });
  await simulateDevice(page, "simulatedBiometrics", { status: "failed" });
  await openApp(user);
  await expectText(page, t("security.lock.title"));
  await capture("lock-1");
  await setOffline(page);
  await expectText(page, t("security.pin.offline"));
  await capture("lock-2-offline");

  await setOffline(page, false);
  await simulateDevice(page, "simulatedBiometrics", { status: "invalidated" });
  await pressButton(page, t("security.biometrics.use"));
  await expectText(page, t("errors.biometric_credential_invalid"));
  await capture("lock-3-enrolment-changed");
  await pressButton(page, t("security.pin.forgot"));
  await capture("lock-4-reset");
});
