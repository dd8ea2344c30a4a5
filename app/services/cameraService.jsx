import { Camera, CameraView, scanFromURLAsync } from "expo-camera";
import { launchImageLibraryAsync } from "expo-image-picker";

const BARCODE_TYPES = ["qr"];

const QrScanner = ({ isTorchOn, onScan, style }) => (
  <CameraView
    enableTorch={isTorchOn}
    barcodeScannerSettings={{ barcodeTypes: BARCODE_TYPES }}
    onBarcodeScanned={({ data }) => onScan(data)}
    style={style}
  />
);

export const cameraService = {
  /** Calls `onScan(payload)` for every frame that shows a QR code. */
  QrScanner,

  /** Both resolve to "granted", "denied" or "undetermined". */
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,

  /** Resolves to null if the user cancels, otherwise to `{ payload }`, which is null for an image without a QR code. */
  scanGalleryImage: async () => {
    const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: "images" });
    if (canceled) return null;
    const [barcode] = await scanFromURLAsync(assets[0].uri, BARCODE_TYPES);
    return { payload: barcode?.data ?? null };
  },
};
