import { tileMapRenderer } from "../../app/components/map/tile/tileMapRenderer";
import { createFakeBackgroundLocation, createFakeKeepAwake } from "../../dev/services/fakeDriverServices";
import { createFakePushService } from "../../dev/services/fakePushService";
import { createFakeLocationService, createFakeTileService } from "./fakeMapServices";
import { createFakeBiometrics, createFakeCamera, createFakeScreenPrivacy } from "./fakeSecurityServices";

const createFakeSecureStore = () => {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  };
};

export const createFakeServices = () => ({
  apiUrl: "https://api.serba.test",
  backgroundLocation: createFakeBackgroundLocation(),
  biometrics: createFakeBiometrics(),
  camera: createFakeCamera(),
  externalApps: { openDirections: jest.fn(async () => {}), dialPhone: jest.fn(async () => {}) },
  imagePicker: { pickImage: async () => ({ status: "cancelled" }) },
  keepAwake: createFakeKeepAwake(),
  location: createFakeLocationService(),
  mapRenderer: tileMapRenderer,
  push: createFakePushService(),
  screenPrivacy: createFakeScreenPrivacy(),
  secureStore: createFakeSecureStore(),
  sharing: { shareText: jest.fn(), shareFile: jest.fn(), shareView: jest.fn() },
  tiles: createFakeTileService(),
});
