import { useTranslation } from "react-i18next";

import { confirmAction } from "../stores/dialogStore";
import { useSignOut } from "./auth/useSignOut";

/** Returns a function that signs out after the user confirms. */
export const useConfirmSignOut = () => {
  const { t } = useTranslation();
  const signOut = useSignOut();

  return async () => {
    const isConfirmed = await confirmAction({
      illustration: "wave",
      title: t("common.signOutTitle"),
      message: t("common.signOutMessage"),
      confirmTitle: t("common.signOut"),
      isDestructive: true,
    });
    if (isConfirmed) await signOut();
  };
};
