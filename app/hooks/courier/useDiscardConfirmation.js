import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { confirmAction } from "../../stores/dialogStore";

/** Asks before the user leaves a parcel form that holds typed text. */
export const useDiscardConfirmation = (hasTypedText) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  usePreventRemove(hasTypedText, async ({ data: { action } }) => {
    const isOrderPlaced = action.type === "RESET";
    const canLeave =
      isOrderPlaced ||
      (await confirmAction({
        title: t("courier.discard.title"),
        message: t("courier.discard.message"),
        confirmTitle: t("courier.discard.confirm"),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(action);
  });
};
