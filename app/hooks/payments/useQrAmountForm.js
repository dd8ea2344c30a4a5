import { useState } from "react";
import { useTranslation } from "react-i18next";

import { createQrInquiry } from "../../api/generated/operations";
import { parseAmount } from "../../utils/money";
import { useErrorMessage } from "../useErrorMessage";
import { useSingleMutation } from "../useSingleMutation";
import { useAmountInput } from "./useAmountInput";
import { useTransferLimits } from "./useTransferLimits";

/** The payer's amount and tip for `code`. `onPriced` receives the inquiry with the server's fee and total. */
export const useQrAmountForm = ({ code, onPriced }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const transferLimits = useTransferLimits();
  const amountInput = useAmountInput(code.inquiry.payeeType === "user" ? transferLimits : undefined);
  const [tipText, setTipText] = useState("");
  const pricing = useSingleMutation({ mutationFn: (body) => createQrInquiry({ body }), onSuccess: onPriced });
  const tip = tipText.trim() === "" ? 0 : parseAmount(tipText);

  const submitAmount = () => {
    const { isAmountFixed, amount } = code.inquiry;
    if (tip === null || !(isAmountFixed || amountInput.validateAmount())) return;
    pricing.mutate({ payload: code.payload, amount: isAmountFixed ? amount : amountInput.amount, tip });
  };

  return {
    amountFieldProps: amountInput.fieldProps,
    tipFieldProps: { value: tipText, error: tip === null && t("payments.amount.invalid"), onChangeText: setTipText },
    errorMessage: pricing.error && getErrorMessage(pricing.error),
    isPending: pricing.isPending,
    submitAmount,
  };
};
