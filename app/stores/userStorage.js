import AsyncStorage from "@react-native-async-storage/async-storage";

import { getSession } from "./sessionStore";

const KEY_PREFIX = "user:";

/** AsyncStorage scoped to one session. It drops writes that arrive after that session ended. */
export const createUserStorage = (sessionId) => {
  const getKey = (name) => `${KEY_PREFIX}${sessionId}:${name}`;
  return {
    getItem: (name) => AsyncStorage.getItem(getKey(name)),
    setItem: async (name, value) => {
      if (sessionId && sessionId === getSession()?.id) await AsyncStorage.setItem(getKey(name), value);
    },
    removeItem: (name) => AsyncStorage.removeItem(getKey(name)),
  };
};

export const getCurrentUserStorage = () => createUserStorage(getSession()?.id);

export const clearUserStorage = async () => {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
};
