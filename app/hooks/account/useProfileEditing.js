import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "../../stores/toastStore";
import { useProfileForm } from "../auth/useProfileForm";
import { useDiscardConfirmation } from "../useDiscardConfirmation";

/** useProfileForm that closes the screen after a save, and asks before the user leaves with unsaved changes. */
export const useProfileEditing = (user) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);

  const form = useProfileForm({
    user,
    onSaved: () => {
      showToast({ tone: "success", message: t("account.profile.saved") });
      setIsSaved(true);
    },
  });

  const hasChanges = form.values.name !== (user?.name ?? "") || form.values.email !== (user?.email ?? "");
  useDiscardConfirmation(hasChanges && !isSaved, "account.profile.discard");

  // An effect, because the discard confirmation is active until the render that follows the save.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return form;
};
