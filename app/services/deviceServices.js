import { billingService } from "./billingService";
import { biometricsService } from "./biometricsService";
import { cameraService } from "./cameraService";
import { locationService } from "./locationService";
import { pushService } from "./pushService";
import { screenPrivacyService } from "./screenPrivacyService";
import { secureStore } from "./secureStore";
import { sharingService } from "./sharingService";

/** The API address and the device adapters that the app reads through useServices(). */
export const deviceServices = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  billing: billingService,
  biometrics: biometricsService,
  camera: cameraService,
  location: locationService,
  push: pushService,
  screenPrivacy: screenPrivacyService,
  secureStore,
  sharing: sharingService,
};
