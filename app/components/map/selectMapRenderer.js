import Constants from "expo-constants";
import { Platform } from "react-native";

import { nativeMapRenderer } from "./native/nativeMapRenderer";
import { tileMapRenderer } from "./tile/tileMapRenderer";

/** For the phone's entry points. On Android, react-native-maps cannot start without a Google Maps key. */
export const selectMapRenderer = () =>
  Platform.OS === "ios" || Constants.expoConfig?.extra?.hasAndroidMapKey ? nativeMapRenderer : tileMapRenderer;
