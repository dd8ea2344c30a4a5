import { AppState } from "react-native";

import { sendDriverLocation } from "../api/generated/operations";
import { socket } from "../api/socket";
import { useDriverModeStore } from "./driverModeStore";
import { getDriverPosition, OWN_POSITION_KEY } from "./driverPositionStore";

// Below the 5 s interval, so that a timer or task that runs slightly early is not skipped.
const MIN_REPORT_INTERVAL_MS = 4_500;
export const MAX_POSITION_AGE_MS = 60_000;

export const getOwnPositionAgeMs = () => Date.now() - (getDriverPosition(OWN_POSITION_KEY)?.receivedAt ?? 0);

/**
 * Sends the driver's stored position, unless it is too old or the timer or the background task has just sent one.
 * Resolves to `{isOffline}`, which is true when the server answers that the driver is offline.
 */
export const reportOwnPosition = async () => {
  const { lastReportedAt } = useDriverModeStore.getState();
  // Math.abs keeps reports flowing after the phone's clock is set back.
  const isTooSoon = Math.abs(Date.now() - lastReportedAt) < MIN_REPORT_INTERVAL_MS;
  if (isTooSoon || getOwnPositionAgeMs() > MAX_POSITION_AGE_MS) return { isOffline: false };
  useDriverModeStore.setState({ lastReportedAt: Date.now() });

  const { lat, lng, heading } = getDriverPosition(OWN_POSITION_KEY);
  const body = { lat, lng, heading, recordedAt: new Date().toISOString() };
  // In the background the socket can be dead without a close event, and Android pauses its ping timer.
  if (AppState.currentState === "active" && socket.sendMessage("driver:location", body)) return { isOffline: false };
  try {
    await sendDriverLocation({ body });
    return { isOffline: false };
  } catch (error) {
    // The next report replaces one that failed, so there is no retry.
    return { isOffline: error.code === "driver_offline" };
  }
};
