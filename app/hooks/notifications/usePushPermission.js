import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { usePreferencesStore } from "../../stores/preferencesStore";
import { useServices } from "../useServices";

const PERMISSION_KEY = ["pushPermission"];

/** "granted", "denied" or "undetermined". It asks on first use, and is read again on each return to the foreground. */
export const usePushPermission = () => {
  const { t, i18n } = useTranslation();
  const { push } = useServices();

  const resolvePermission = async () => {
    await push.createChannels((channelId) => t(`notifications.channels.${channelId}`));
    const status = await push.getPermission();
    // Android 13 and later report "denied" before the first prompt, and never "undetermined".
    const isFirstDenial = status === "denied" && !usePreferencesStore.getState().hasRequestedPush;
    if (status !== "undetermined" && !isFirstDenial) return status;
    usePreferencesStore.setState({ hasRequestedPush: true });
    return push.requestPermission();
  };

  return useQuery({
    queryKey: [...PERMISSION_KEY, i18n.language],
    queryFn: resolvePermission,
    meta: { persist: false },
  }).data;
};
