import { randomInt } from "node:crypto";

import { createApiClient } from "./apiClient";

export const TEST_PIN = "582947";
export const LONG_NAME = "Raden Ayu Kusumawardhani Prameswari Notonegoro";
const MAX_TOPUP_AMOUNT = 10_000_000;

const anonymousApi = createApiClient();

export const createPhoneNumber = () => `+62812${randomInt(10_000_000, 100_000_000)}`;

export const getSmsCode = async (phone) => (await anonymousApi.get(`/dev/sms?phone=${encodeURIComponent(phone)}`)).code;

export const signIn = async (phone) => {
  await anonymousApi.post("/auth/code", { phone });
  const { token } = await anonymousApi.post("/auth/verify", { phone, code: await getSmsCode(phone) });
  return { phone, token, api: createApiClient(token) };
};

export const fundUser = async (user, amount) => {
  for (let remaining = amount; remaining > 0; remaining -= MAX_TOPUP_AMOUNT) {
    const body = { amount: Math.min(remaining, MAX_TOPUP_AMOUNT), method: "virtual_account" };
    const topup = await user.api.post("/wallet/topups", body);
    await anonymousApi.post(`/dev/topups/${topup.id}/confirm`);
  }
};

/** Registers a user through the public API. `balance` is 0 or at least the minimum top-up; `pin: null` sets no PIN. */
export const registerUser = async ({ name, balance = 0, pin = TEST_PIN }) => {
  const user = await signIn(createPhoneNumber());
  const { id } = await user.api.patch("/me", { name });
  if (pin) await user.api.put("/me/pin", { pin });
  await fundUser(user, balance);
  return { ...user, id, name, pin };
};
