import { useEffect, useEffectEvent } from "react";

import { useLanguage } from "../useLanguage";
import { useCurrentUser } from "./useCurrentUser";
import { useUpdateProfile } from "./useUpdateProfile";

/** Keeps the server's copy of the language, in which it writes notifications and mail, equal to the app's. */
export const useLanguageSync = () => {
  const { language } = useLanguage();
  const { data: user, dataUpdatedAt } = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const isOutdated = user !== undefined && user.language !== language;

  const saveLanguage = useEffectEvent(() => updateProfile.mutate({ language }));

  // dataUpdatedAt repeats a failed update after the profile's next refetch.
  useEffect(() => {
    if (isOutdated) saveLanguage();
  }, [isOutdated, dataUpdatedAt]);
};
