import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { StyleSheet, View } from "react-native";

import { ChipRow } from "../../app/components/ui";
import { spacing } from "../../app/constants/theme";
import { apiUrl } from "../settings";

const FRAME_INTERVAL_MS = 200;
const DEFAULT_STATE = { permission: "granted", payload: null, galleryPayload: null, hasSampleCodes: true };

// The state is a global so that end-to-end tests can set it, also before the app starts.
const getState = () => ({ ...DEFAULT_STATE, ...globalThis.simulatedCamera });

const fetchSampleCodes = async () => (await (await fetch(`${apiUrl}/dev/qr-codes`)).json()).items;

/** Reports `simulatedCamera.payload` as the code in view, and offers the dev server's sample codes as chips. */
const QrScanner = ({ onScan, style }) => {
  const { data: sampleCodes = [] } = useQuery({
    queryKey: ["sampleQrCodes"],
    queryFn: fetchSampleCodes,
    enabled: getState().hasSampleCodes,
    meta: { persist: false },
  });
  const scanFrame = useEffectEvent(() => getState().payload && onScan(getState().payload));

  useEffect(() => {
    const intervalId = setInterval(() => scanFrame(), FRAME_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <View style={[style, styles.preview]}>
      <ChipRow options={sampleCodes.map(({ label, payload }) => ({ label, value: payload }))} onChange={onScan} />
    </View>
  );
};

export const simulatedCameraService = {
  QrScanner,
  getPermission: async () => getState().permission,
  requestPermission: async () => {
    if (getState().permission === "undetermined") {
      globalThis.simulatedCamera = { ...globalThis.simulatedCamera, permission: "granted" };
    }
    return getState().permission;
  },
  scanGalleryImage: async () => ({ payload: getState().galleryPayload }),
};

const styles = StyleSheet.create({
  preview: { padding: spacing.lg },
});
