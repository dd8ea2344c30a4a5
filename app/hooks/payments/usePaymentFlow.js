import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { Keyboard } from "react-native";

import { usePinPayment } from "../security/usePinPayment";
import { useReplaceScreen } from "../useReplaceScreen";
import { getReceiptKey } from "./usePaymentReceipt";

const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

/**
 * The steps of a transfer, QR payment or withdrawal: "payee", then "amount" and "review", then the receipt screen.
 * One screen holds them all, so that a payment whose response was lost is recovered before the user starts another.
 */
export const usePaymentFlow = ({ scope, operation, allowsBiometrics }) => {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const replaceScreen = useReplaceScreen();
  const [steps, setSteps] = useState(["payee"]);

  const payment = usePinPayment({
    scope,
    allowsBiometrics,
    mutationFn: (body, idempotencyKey) => operation({ body, idempotencyKey }),
    onSuccess: (receipt) => {
      queryClient.setQueryData(getReceiptKey(receipt.id), receipt);
      replaceScreen("PaymentReceipt", { transactionId: receipt.id });
    },
  });

  const openStep = (step) => {
    Keyboard.dismiss();
    setSteps((current) => (current.includes(step) ? current : [...current, step]));
  };

  usePreventRemove(steps.length > 1, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      payment.clearError();
      setSteps(steps.slice(0, -1));
    } else {
      navigation.dispatch(action);
    }
  });

  return { step: steps.at(-1), openStep, payment };
};
