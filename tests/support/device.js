import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { act } from "@testing-library/react-native";
import { AppState } from "react-native";

const appStateListeners = new Set();
const networkListeners = new Set();
let isConnected = true;

export const resetDevice = () => {
  isConnected = true;
  appStateListeners.clear();
  networkListeners.clear();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  AppState.currentState = "active";
  AppState.addEventListener = (type, listener) => {
    if (type === "change") appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
  NetInfo.addEventListener.mockImplementation((listener) => {
    networkListeners.add(listener);
    listener({ isConnected });
    return () => networkListeners.delete(listener);
  });
};

/** Changes what the device reports. Use buildNetworkError() to make requests fail as well. */
export const setOffline = (isOffline) =>
  act(async () => {
    isConnected = !isOffline;
    networkListeners.forEach((listener) => listener({ isConnected }));
  });

export const setAppState = (status) =>
  act(async () => {
    AppState.currentState = status;
    [...appStateListeners].forEach((listener) => listener(status));
  });
