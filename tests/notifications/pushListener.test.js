import { act, waitFor } from "@testing-library/react-native";

import { createFakePushService } from "../../dev/services/fakePushService";
import { fakeApi, getCurrentRoute, renderApp } from "../support";

const TOPUP_MESSAGE = { screen: "TopUpStatus", params: { topupId: "0b0c6a52-3f0e-4c4b-9d55-0c1f6e2a9a02" } };

const renderWithPush = async (options) => {
  const push = createFakePushService(options);
  await renderApp({ services: { push } });
  return push;
};

test("the device token is registered once permission is granted", async () => {
  const push = await renderWithPush({ permission: "undetermined" });

  const token = await push.getToken();

  await waitFor(() => expect(fakeApi.getRequests("registerPushToken")[0].body.token).toBe(token));
});

test("no token is registered while permission is denied", async () => {
  await renderWithPush({ permission: "denied" });

  expect(fakeApi.getRequests("registerPushToken")).toEqual([]);
});

test("permission is requested when Android reports it as denied before the first prompt", async () => {
  const push = { ...createFakePushService({ permission: "denied" }), requestPermission: async () => "granted" };

  await renderApp({ services: { push } });

  await waitFor(() => expect(fakeApi.getRequests("registerPushToken")).not.toEqual([]));
});

test("a denied permission is not requested again", async () => {
  const push = { ...createFakePushService({ permission: "denied" }), requestPermission: jest.fn() };

  await renderApp({ services: { push }, preferences: { hasRequestedPush: true } });

  expect(push.requestPermission).not.toHaveBeenCalled();
});

test("a tap opens the notification's screen", async () => {
  const push = await renderWithPush();

  await act(async () => push.emitMessage({ ...TOPUP_MESSAGE, isOpened: true }));

  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: "TopUpStatus", params: TOPUP_MESSAGE.params }));
});

test("a tap that starts the app opens a drawer page", async () => {
  await renderWithPush({ launchMessage: { screen: "Wallet" } });

  await waitFor(() => expect(getCurrentRoute().name).toBe("Wallet"));
});

test("a message received in the foreground does not navigate", async () => {
  const push = await renderWithPush();

  await act(async () => push.emitMessage({ ...TOPUP_MESSAGE, isOpened: false }));

  expect(getCurrentRoute().name).toBe("Home");
});
