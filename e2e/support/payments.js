import { pressButton } from "./controls";
import { enterPin } from "./keypad";

export const WRONG_PIN = "902817";

/** Changes the state of a stand-in, such as "simulatedCamera", now and after each reload. */
export const simulateDevice = async (page, name, state) => {
  const setState = ([globalName, changes]) => {
    globalThis[globalName] = { ...globalThis[globalName], ...changes };
  };
  await page.addInitScript(setState, [name, state]);
  await page.evaluate(setState, [name, state]);
};

export const getSampleQrCodes = async (api) =>
  Object.fromEntries((await api.get("/dev/qr-codes")).items.map(({ label, payload }) => [label, payload]));

/** Goes from the Transfer screen to its review step. */
export const fillTransfer = async (page, t, { phone, amount }) => {
  await page.getByLabel(t("payments.transfer.phone")).fill(phone);
  await pressButton(page, t("common.continue"));
  await page.getByLabel(t("payments.amount.label")).fill(amount);
  await pressButton(page, t("common.continue"));
};

/** Goes from the Withdrawal screen to its review step. */
export const fillWithdrawal = async (page, t, { accountNumber, amount }) => {
  await page.getByLabel(t("payments.withdrawal.accountNumber")).fill(accountNumber);
  await pressButton(page, t("payments.withdrawal.checkAccount"));
  await page.getByLabel(t("payments.amount.label")).fill(amount);
  await pressButton(page, t("common.continue"));
};

export const confirmPayment = async (page, actionTitle, pin) => {
  await pressButton(page, `${actionTitle}, Rp`);
  await enterPin(page, pin);
};

/** Call before openApp: the device then has biometrics on for `user`, and was last used at `lastUsedAt`. */
export const enableBiometrics = async (page, user, { lastUsedAt = Date.now() } = {}) => {
  const { credential } = await user.api.put("/me/biometric-credential", { pin: user.pin });
  const entries = {
    "secure:biometricCredential": credential,
    [`user:${user.id}:security`]: JSON.stringify({ state: { isBiometricEnabled: true, lastUsedAt }, version: 0 }),
  };
  await page.addInitScript((items) => Object.entries(items).forEach((item) => localStorage.setItem(...item)), entries);
};
