import AsyncStorage from "@react-native-async-storage/async-storage";

import { secureStore } from "../../app/services/secureStore";

jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

const storePreferences = () => AsyncStorage.setItem("preferences", "{}");

beforeEach(async () => {
  await storePreferences();
  await secureStore.setItem("session", "token");
});

test("returns an entry of this installation", async () => {
  expect(await secureStore.getItem("session")).toBe("token");
});

test("drops an entry that the keychain kept from an earlier installation", async () => {
  await AsyncStorage.clear();

  expect(await secureStore.getItem("session")).toBeNull();
});

test("a dropped entry does not return once the app has stored data", async () => {
  await AsyncStorage.clear();
  await secureStore.getItem("session");

  await storePreferences();

  expect(await secureStore.getItem("session")).toBeNull();
});
