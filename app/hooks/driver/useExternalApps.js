import { useTranslation } from "react-i18next";

import { showToast } from "../../stores/toastStore";
import { useServices } from "../useServices";

/** The hand-offs to the phone's other apps, each with a toast for a phone that has no such app. */
export const useExternalApps = () => {
  const { t } = useTranslation();
  const { externalApps } = useServices();
  const showFailure = (messageKey) => showToast({ tone: "error", message: t(messageKey) });

  return {
    openDirections: (location, vehicle) =>
      externalApps.openDirections(location, vehicle).catch(() => showFailure("driver.job.noNavigationApp")),
    dialPhone: (phone) => externalApps.dialPhone(phone).catch(() => showFailure("driver.job.noPhoneApp")),
  };
};
