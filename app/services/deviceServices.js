import { backgroundLocationService } from "./backgroundLocationService";
import { billingService } from "./billingService";
import { biometricsService } from "./biometricsService";
import { cameraService } from "./cameraService";
import { externalAppsService } from "./externalAppsService";
import { imagePickerService } from "./imagePickerService";
import { keepAwakeService } from "./keepAwakeService";
import { locationService } from "./locationService";
import { pushService } from "./pushService";
import { screenPrivacyService } from "./screenPrivacyService";
import { secureStore } from "./secureStore";
import { sharingService } from "./sharingService";

/** The API address and the device adapters that the app reads through useServices(). */
export const deviceServices = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  backgroundLocation: backgroundLocationService,
  billing: billingService,
  biometrics: biometricsService,
  camera: cameraService,
  externalApps: externalAppsService,
  imagePicker: imagePickerService,
  keepAwake: keepAwakeService,
  location: locationService,
  push: pushService,
  screenPrivacy: screenPrivacyService,
  secureStore,
  sharing: sharingService,
};
