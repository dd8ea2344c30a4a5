import { tileMapRenderer } from "../../app/components/map/tile/tileMapRenderer";
import { apiUrl } from "../settings";
import { browserExternalAppsService } from "./browserExternalAppsService";
import { browserImagePickerService } from "./browserImagePickerService";
import { browserScreenPrivacyService } from "./browserScreenPrivacyService";
import { browserSecureStore } from "./browserSecureStore";
import { browserSharingService } from "./browserSharingService";
import { createFakeBillingService } from "./fakeBillingService";
import { createFakeBackgroundLocation, createFakeKeepAwake } from "./fakeDriverServices";
import { createFakePushService } from "./fakePushService";
import { createServerTileService } from "./serverTileService";
import { simulatedBiometricsService } from "./simulatedBiometricsService";
import { simulatedCameraService } from "./simulatedCameraService";
import { simulatedLocationService } from "./simulatedLocationService";

/** The services of the browser preview: a stand-in for each adapter that needs a phone. */
export const services = {
  apiUrl,
  backgroundLocation: createFakeBackgroundLocation(),
  billing: createFakeBillingService(),
  biometrics: simulatedBiometricsService,
  camera: simulatedCameraService,
  externalApps: browserExternalAppsService,
  imagePicker: browserImagePickerService,
  keepAwake: createFakeKeepAwake(),
  location: simulatedLocationService,
  mapRenderer: tileMapRenderer,
  push: createFakePushService(),
  screenPrivacy: browserScreenPrivacyService,
  secureStore: browserSecureStore,
  sharing: browserSharingService,
  tiles: createServerTileService(apiUrl),
};
