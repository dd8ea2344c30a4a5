import { useEffect } from "react";

import { navigateToDrawer, navigationRef } from "../../navigation/navigationRef";
import { useServices } from "../useServices";

const KEEP_AWAKE_TAG = "driver-job";

/** Opens the job `orderId` when it starts or the app restarts, and keeps the screen on until it ends. */
export const useJobSession = (orderId) => {
  const { keepAwake } = useServices();

  useEffect(() => {
    // A tapped chat notification has already opened the screen that the driver asked for.
    if (orderId && navigationRef.getCurrentRoute()?.name !== "Chat") navigateToDrawer("DriverMode");
  }, [orderId]);

  useEffect(() => {
    if (!orderId) return undefined;
    // Both calls reject on Android while the app has no activity, and then there is no screen to keep on.
    Promise.allSettled([keepAwake.activateTag(KEEP_AWAKE_TAG)]);
    return () => {
      Promise.allSettled([keepAwake.deactivateTag(KEEP_AWAKE_TAG)]);
    };
  }, [orderId, keepAwake]);
};
