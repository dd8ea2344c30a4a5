import { useState } from "react";
import { useTranslation } from "react-i18next";

import { parseAmount } from "../../utils/money";

// Without `limits` only the server checks them.
const getErrorKey = (amount, { minAmount, maxAmount, remainingAmount } = {}) => {
  if (!amount) return "payments.amount.invalid";
  if (amount < minAmount) return "errors.amount_below_minimum";
  if (amount > maxAmount) return "errors.amount_above_maximum";
  return amount > remainingAmount ? "errors.daily_limit_exceeded" : null;
};

/** `fieldProps` go to an AmountField. `validateAmount()` shows the error, and returns true if there is none. */
export const useAmountInput = (limits) => {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [error, setError] = useState(null);
  const amount = parseAmount(text);

  const onChangeText = (nextText) => {
    setText(nextText);
    setError(null);
  };

  const validateAmount = () => {
    const errorKey = getErrorKey(amount, limits);
    setError(errorKey && t(errorKey, limits));
    return errorKey === null;
  };

  const hint = limits && t("payments.amount.limits", limits);
  return {
    amount,
    validateAmount,
    fieldProps: { label: t("payments.amount.label"), value: text, error, hint, onChangeText },
  };
};
