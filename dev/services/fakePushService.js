import { registerPushToken } from "../../app/api/generated/operations";

/** Registers a random token with the server and fires local events through `emitMessage`. */
export const createFakePushService = ({ permission = "granted", launchMessage } = {}) => {
  const handlers = new Set();
  const token = `fake-token-${Math.random().toString(36).slice(2)}`;
  const localNotifications = [];
  let currentPermission = permission;

  return {
    localNotifications,
    getPermission: async () => currentPermission,
    requestPermission: async () => {
      if (currentPermission === "undetermined") currentPermission = "granted";
      return currentPermission;
    },
    createChannels: async () => {},
    getToken: async () => token,
    register: (deviceToken) => registerPushToken({ body: { token: deviceToken, platform: "android" } }),
    onMessage: (handler) => {
      handlers.add(handler);
      if (launchMessage) handler({ ...launchMessage, isOpened: true });
      return () => handlers.delete(handler);
    },
    showLocalNotification: async (notification) => {
      localNotifications.push(notification);
    },
    emitMessage: (message) => handlers.forEach((handler) => handler(message)),
  };
};
