import { AccessibilityInfo } from "react-native";

import { findCurrentRoute, navigationRef } from "../../navigation/navigationRef";
import { showToast } from "../../stores/toastStore";

/** Shows `message` as a toast that opens `routeName` for the order. On that screen it is only read aloud. */
export const announceOrderEvent = ({ routeName, orderId, message, tone }) => {
  const route = findCurrentRoute();
  if (route?.name === routeName && route.params.orderId === orderId) {
    AccessibilityInfo.announceForAccessibility(message);
  } else {
    showToast({ message, tone, onPress: () => navigationRef.navigate(routeName, { orderId }, { pop: true }) });
  }
};
