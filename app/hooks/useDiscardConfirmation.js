import { useNavigation, usePreventRemove } from "@react-navigation/native";

import { confirmDiscard } from "../stores/dialogStore";

/** Asks before the user leaves a form that holds typed text. The dialog's texts are under `keyPrefix`. */
export const useDiscardConfirmation = (hasTypedText, keyPrefix) => {
  const navigation = useNavigation();

  usePreventRemove(hasTypedText, async ({ data: { action } }) => {
    const isOrderPlaced = action.type === "RESET";
    if (isOrderPlaced || (await confirmDiscard(keyPrefix))) navigation.dispatch(action);
  });
};
