import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

const FULL_BLUR = 1;

// The system captures the app switcher's preview before JavaScript can render a cover.
export const screenPrivacyService =
  Platform.OS === "ios"
    ? {
        hidePreview: () => ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR),
        showPreview: () => ScreenCapture.disableAppSwitcherProtectionAsync(),
      }
    : {
        // On Android this also prevents screenshots.
        hidePreview: () => ScreenCapture.preventScreenCaptureAsync(),
        showPreview: () => ScreenCapture.allowScreenCaptureAsync(),
      };
