import { useFocusEffect } from "@react-navigation/native";
import { lockAsync, OrientationLock } from "expo-screen-orientation";

// A device can refuse, as a tablet in split view does. The player then keeps the current orientation.
const requestOrientation = (orientationLock) => lockAsync(orientationLock).catch(() => {});

const lockLandscape = () => {
  requestOrientation(OrientationLock.LANDSCAPE);
  return () => requestOrientation(OrientationLock.PORTRAIT_UP);
};

export const useLandscapeLock = () => useFocusEffect(lockLandscape);
