import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { usePushPermission } from "../../hooks/notifications/usePushPermission";
import { useLocationPermission } from "../../hooks/places/useLocationPermission";
import { useDriverModeStore } from "../../stores/driverModeStore";
import { Notice } from "../ui";

/** Shows the most serious phone setting that keeps an online driver from being tracked or alerted. */
const DeviceNotices = () => {
  const { t } = useTranslation();
  const { status, requestPermission } = useLocationPermission();
  const problems = {
    locationDenied: status === "denied" || status === "undetermined",
    positionLost: useDriverModeStore((state) => state.isPositionLost),
    backgroundUnavailable: useDriverModeStore((state) => state.isBackgroundUnavailable),
    notificationsDenied: usePushPermission() === "denied",
  };
  const problem = Object.keys(problems).find((name) => problems[name]);
  if (!problem) return null;

  // An expired one-time permission is asked for again; it has no switch in the settings.
  const canAsk = status === "undetermined";
  return (
    <Notice
      tone="warning"
      message={t(`driver.device.${problem}`)}
      actionTitle={t(canAsk ? "driver.device.allowLocation" : "common.openSettings")}
      onActionPress={() => (canAsk ? requestPermission() : Linking.openSettings())}
    />
  );
};

export default DeviceNotices;
