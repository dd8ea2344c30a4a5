import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { showDialog } from "../../stores/dialogStore";
import { useServices } from "../useServices";

const PERMISSION_KEY = ["locationPermission"];

/**
 * `status` is "granted", "denied", "undetermined", or undefined until it is read; it is read again on each return to
 * the foreground. `requestPermission()` explains the need before the system prompt, and resolves to true if granted.
 */
export const useLocationPermission = () => {
  const { t } = useTranslation();
  const { location } = useServices();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => location.getPermission(),
    meta: { persist: false },
  });

  const explainPermission = (confirmTitle) =>
    showDialog({
      illustration: "pin",
      title: t("places.permission.title"),
      message: t("places.permission.message"),
      confirmTitle,
      cancelTitle: t("places.permission.notNow"),
    });

  const resolveStatus = async () => {
    const currentStatus = await location.getPermission();
    if (currentStatus === "granted") return currentStatus;
    if (currentStatus === "undetermined") {
      return (await explainPermission(t("common.continue"))) ? location.requestPermission() : currentStatus;
    }
    // Android prompts again after one refusal or an expired one-time grant; otherwise this returns "denied" at once.
    const nextStatus = await location.requestPermission();
    if (nextStatus === "denied" && (await explainPermission(t("common.openSettings")))) Linking.openSettings();
    return nextStatus;
  };

  const requestPermission = async () => {
    const nextStatus = await resolveStatus();
    queryClient.setQueryData(PERMISSION_KEY, nextStatus);
    return nextStatus === "granted";
  };

  return { status, requestPermission };
};
