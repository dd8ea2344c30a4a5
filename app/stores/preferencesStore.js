import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** Settings of the device, which outlast a sign-out. A null `language` follows the device language. */
export const usePreferencesStore = create(
  persist(() => ({ language: null, hasSeenWelcome: false, hasRequestedPush: false }), {
    name: "preferences",
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
