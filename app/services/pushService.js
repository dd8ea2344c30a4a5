import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { registerPushToken } from "../api/generated/operations";

const { HIGH, MAX } = Notifications.AndroidImportance;
const CHANNEL_IMPORTANCE = { orders: HIGH, offers: MAX, chat: HIGH, wallet: HIGH };
// In the foreground, socket events already show each change inside the app.
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: false,
  shouldShowList: false,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

const toMessage = (notification, isOpened) => {
  const { screen, params } = notification.request.content.data ?? {};
  return { screen, params, isOpened };
};

/** A message is `{screen, params, isOpened}`; `isOpened` is true when the user tapped its notification. */
export const pushService = {
  /** Resolves to "granted", "denied" or "undetermined". */
  getPermission: async () => (await Notifications.getPermissionsAsync()).status,

  requestPermission: async () => (await Notifications.requestPermissionsAsync()).status,

  /** Android 13 shows the permission prompt only after a channel exists. `getName` maps a channel id to its label. */
  createChannels: async (getName) => {
    if (Platform.OS !== "android") return;
    for (const [id, importance] of Object.entries(CHANNEL_IMPORTANCE)) {
      await Notifications.setNotificationChannelAsync(id, { name: getName(id), importance });
    }
  },

  /** Resolves to the device's own FCM or APNs token. */
  getToken: async () => (await Notifications.getDevicePushTokenAsync()).data,

  register: (token) => registerPushToken({ body: { token, platform: Platform.OS } }),

  /** Also reports the tap that started the app. Returns the function that unsubscribes. */
  onMessage: (handler) => {
    const handleResponse = (response) => {
      Notifications.clearLastNotificationResponse();
      handler(toMessage(response.notification, true));
    };
    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) => handler(toMessage(notification, false))),
      Notifications.addNotificationResponseReceivedListener(handleResponse),
    ];
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  showLocalNotification: ({ title, body, channel, screen, params }) =>
    Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { screen, params } },
      trigger: Platform.OS === "android" ? { channelId: channel } : null,
    }),
};
