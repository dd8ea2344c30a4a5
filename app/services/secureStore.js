import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

// An online driver's location task reads the token while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const isNewInstallation = async () => (await AsyncStorage.getAllKeys()).length === 0;

export const secureStore = {
  getItem: async (key) => {
    // iOS keeps the keychain after an uninstall, so reinstalling would restore the session without its app lock.
    if (await isNewInstallation()) await SecureStore.deleteItemAsync(key, OPTIONS);
    return SecureStore.getItemAsync(key, OPTIONS);
  },
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
