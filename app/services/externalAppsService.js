import { Linking, Platform } from "react-native";

// Motorcycles may not use toll roads, which only Google Maps on Android can take into account.
const getDirectionsUrls = ({ lat, lng }, vehicle) =>
  Platform.OS === "ios"
    ? [`comgooglemaps://?daddr=${lat},${lng}&directionsmode=driving`, `maps://?daddr=${lat},${lng}&dirflg=d`]
    : [`google.navigation:q=${lat},${lng}&mode=${vehicle === "motorcycle" ? "l" : "d"}`, `geo:0,0?q=${lat},${lng}`];

/** Hands a task to another app. Each function rejects when the phone has no app for it. */
export const externalAppsService = {
  openDirections: (location, vehicle) => {
    const [preferredUrl, fallbackUrl] = getDirectionsUrls(location, vehicle);
    return Linking.openURL(preferredUrl).catch(() => Linking.openURL(fallbackUrl));
  },

  dialPhone: (phone) => Linking.openURL(`tel:${phone}`),
};
