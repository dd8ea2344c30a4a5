import { randomInt } from "node:crypto";

import { createApiClient } from "./apiClient";

export const TEST_PIN = "147258";
export const LONG_NAME = "Raden Ayu Kusumawardhani Prameswari Notonegoro";

const anonymousApi = createApiClient();
const registeredApis = [];

export const createPhoneNumber = () => `+62812${randomInt(10_000_000, 100_000_000)}`;

export const getSmsCode = async (phone) => (await anonymousApi.get(`/dev/sms?phone=${encodeURIComponent(phone)}`)).code;

export const getBalance = async (user) => (await user.api.get("/wallet")).balance;

/** Registers a user and opens a session. `pin: null` sets no PIN. An existing `phone` only gets a new session. */
export const registerUser = async ({ name, phone = createPhoneNumber(), balance = 0, pin = TEST_PIN }) => {
  const { token, user } = await anonymousApi.post("/dev/users", { phone, name, balance, pin });
  const api = createApiClient(token);
  registeredApis.push(api);
  return { ...user, token, pin, api };
};

/** Keeps the registered users' orders and drivers out of the next test's dispatch. Refusals are ignored. */
export const deactivateUsers = async () => {
  const apis = registeredApis.splice(0);
  for (const api of apis) {
    const { status, body } = await api.send("GET", "/orders?state=active");
    const orders = status === 200 ? body.items : [];
    for (const order of orders) await api.send("POST", `/orders/${order.id}/cancel`, {});
  }
  // A driver can go offline only after the job is cancelled.
  for (const api of apis) await api.send("PUT", "/driver/availability", { online: false });
};
