import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { setAvailability } from "../api/generated/operations";
import { confirmAction, showDialog } from "../stores/dialogStore";
import { showToast } from "../stores/toastStore";
import { useSignOut } from "./auth/useSignOut";
import { DRIVER_KEY } from "./driver/driverCache";

/** Returns a function that signs out after the user confirms. A driver goes offline first, which a job prevents. */
export const useConfirmSignOut = () => {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const signOut = useSignOut();

  return async () => {
    const driver = queryClient.getQueryData(DRIVER_KEY);
    if (driver?.activeJob) {
      await showDialog({ tone: "warning", title: t("common.signOutDuringJob") });
      return;
    }
    const isConfirmed = await confirmAction({
      illustration: "wave",
      title: t("common.signOutTitle"),
      message: t("common.signOutMessage"),
      confirmTitle: t("common.signOut"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (driver?.online) {
      showToast({ message: t("common.signingOut") });
      // If this fails, the server still stops offering orders once the driver's locations stop.
      await Promise.allSettled([setAvailability({ body: { online: false } })]);
    }
    await signOut();
  };
};
