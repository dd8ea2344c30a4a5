import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

/** Feeds TanStack Query's onlineManager and focusManager, which the socket and useIsOffline also read. */
export const monitorConnectivity = () => {
  // NetInfo's default reachability check would call a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    // iOS reports "inactive" under a system prompt such as Face ID, which does not suspend the app.
    const subscription = AppState.addEventListener("change", (status) => {
      if (status !== "inactive") setFocused(status === "active");
    });
    return () => subscription.remove();
  });
};
