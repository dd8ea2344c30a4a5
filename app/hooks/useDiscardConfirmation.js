import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { confirmAction } from "../stores/dialogStore";

/** Asks before the user leaves a form that holds typed text. The dialog's texts are under `keyPrefix`. */
export const useDiscardConfirmation = (hasTypedText, keyPrefix) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  usePreventRemove(hasTypedText, async ({ data: { action } }) => {
    const isOrderPlaced = action.type === "RESET";
    const canLeave =
      isOrderPlaced ||
      (await confirmAction({
        title: t(`${keyPrefix}.title`),
        message: t(`${keyPrefix}.message`),
        confirmTitle: t(`${keyPrefix}.confirm`),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(action);
  });
};
