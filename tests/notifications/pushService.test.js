import * as Notifications from "expo-notifications";

import { pushService } from "../../app/services/pushService";

jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const LAUNCH_RESPONSE = {
  notification: { request: { content: { data: { screen: "Chat", params: { orderId: "1" } } } } },
};

test("the tap that started the app is reported as opened", () => {
  Notifications.getLastNotificationResponse.mockReturnValue(LAUNCH_RESPONSE);
  const handler = jest.fn();

  pushService.onMessage(handler);

  expect(handler).toHaveBeenCalledWith({ screen: "Chat", params: { orderId: "1" }, isOpened: true });
});

test("a reported tap is cleared, so that the next user's session does not repeat it", () => {
  Notifications.getLastNotificationResponse.mockReturnValue(LAUNCH_RESPONSE);

  pushService.onMessage(jest.fn());

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
