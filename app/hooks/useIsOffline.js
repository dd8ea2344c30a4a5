import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

const subscribeToConnectivity = (listener) => onlineManager.subscribe(listener);
const getIsOffline = () => !onlineManager.isOnline();

export const useIsOffline = () => useSyncExternalStore(subscribeToConnectivity, getIsOffline);
