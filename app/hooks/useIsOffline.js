import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

const subscribe = (listener) => onlineManager.subscribe(listener);
const getIsOffline = () => !onlineManager.isOnline();

export const useIsOffline = () => useSyncExternalStore(subscribe, getIsOffline);
