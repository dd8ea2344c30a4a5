import * as TaskManager from "expo-task-manager";

import { configureApiClient } from "../api/client";
import { LOCATION_TASK_NAME } from "../services/backgroundLocationService";
import { deviceServices } from "../services/deviceServices";
import { toPosition } from "../services/locationService";
import { OWN_POSITION_KEY, setDriverPosition } from "../stores/driverPositionStore";
import { reportOwnPosition } from "../stores/locationReporter";
import { loadSession } from "../stores/sessionLifecycle";
import { getSession } from "../stores/sessionStore";

const { apiUrl, backgroundLocation, secureStore } = deviceServices;

let token;

// The system can run the task without mounting the app. Once the app mounts, its configuration replaces this one.
configureApiClient({ apiUrl, getToken: () => token, onUnauthorized: backgroundLocation.stopUpdates });

TaskManager.defineTask(LOCATION_TASK_NAME, async ({ data, error }) => {
  token = (getSession() ?? (await loadSession(secureStore)))?.token;
  if (!token) {
    await backgroundLocation.stopUpdates();
    return;
  }
  if (error) return;

  data.locations.forEach((location) => setDriverPosition(OWN_POSITION_KEY, toPosition(location)));
  const { isOffline } = await reportOwnPosition();
  if (isOffline) await backgroundLocation.stopUpdates();
});
