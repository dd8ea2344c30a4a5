import { View } from "react-native";

/** Set `availability` and `status` to change what the sensor reports. */
export const createFakeBiometrics = () => {
  const biometrics = {
    availability: "noSensor",
    status: "matched",
    credential: null,
    getAvailability: async () => biometrics.availability,
    saveCredential: async (credential) => {
      if (biometrics.status !== "failed") biometrics.credential = credential;
      return biometrics.status !== "failed";
    },
    readCredential: async () => ({
      status: biometrics.status,
      credential: biometrics.status === "matched" ? biometrics.credential : undefined,
    }),
    deleteCredential: async () => {
      biometrics.credential = null;
    },
  };
  return biometrics;
};

export const createFakeScreenPrivacy = () => ({ hidePreview: jest.fn(), showPreview: jest.fn() });

const QrScanner = (props) => <View testID="qrScanner" {...props} />;

/** Scan with `fireEvent(screen.getByTestId("qrScanner"), "scan", payload)`. */
export const createFakeCamera = ({ permission = "granted", galleryPayload = null } = {}) => ({
  QrScanner,
  getPermission: async () => permission,
  requestPermission: async () => permission,
  scanGalleryImage: async () => ({ payload: galleryPayload }),
});
