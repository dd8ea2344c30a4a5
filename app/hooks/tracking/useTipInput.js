import { useState } from "react";
import { useTranslation } from "react-i18next";

import { parseAmount } from "../../utils/money";

export const CUSTOM_TIP = "custom";

/** `choice` is null, a preset amount or CUSTOM_TIP. `validateTip()` shows a custom amount's error and returns false. */
export const useTipInput = (tipOptions) => {
  const { t } = useTranslation();
  const [choice, setChoice] = useState(null);
  const [text, setText] = useState("");
  const [error, setError] = useState(null);
  const amount = choice === CUSTOM_TIP ? parseAmount(text) : choice;

  const onChangeText = (nextText) => {
    setText(nextText);
    setError(null);
  };

  const validateTip = () => {
    const isValid = amount >= tipOptions.minAmount && amount <= tipOptions.maxAmount;
    setError(isValid ? null : t("errors.tip_out_of_range", tipOptions));
    return isValid;
  };

  return {
    choice,
    amount,
    validateTip,
    toggleChoice: (nextChoice) => setChoice(nextChoice === choice ? null : nextChoice),
    fieldProps: { value: text, error, onChangeText },
  };
};
