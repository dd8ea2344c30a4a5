import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { createTopup, getTopupOptions } from "../../api/generated/operations";
import { groupThousands, parseAmount } from "../../utils/money";
import { useIdempotentMutation } from "../useIdempotentMutation";
import { getTopupKey } from "./useTopup";
import { WALLET_KEY } from "./useWallet";

const DEFAULT_PAYMENT = { method: "virtual_account", channel: "bca" };

const getAmountErrorKey = (amount, { minAmount, maxAmount }) => {
  if (amount === null) return "wallet.topUp.invalidAmount";
  if (amount < minAmount) return "errors.topup_below_minimum";
  return amount > maxAmount ? "wallet.topUp.aboveMaximum" : null;
};

/** `suggestedAmount` is what another screen found missing; it is raised to the minimum top-up. */
export const useTopupForm = ({ suggestedAmount, onCreated }) => {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const optionsQuery = useQuery({ queryKey: [...WALLET_KEY, "topupOptions"], queryFn: getTopupOptions });
  const [typedText, setTypedText] = useState(null);
  const [payment, setPayment] = useState(DEFAULT_PAYMENT);
  const [amountError, setAmountError] = useState(null);

  const mutation = useIdempotentMutation({
    scope: "topup",
    mutationFn: (body, idempotencyKey) => createTopup({ body, idempotencyKey }),
    onSuccess: (topup) => {
      queryClient.setQueryData(getTopupKey(topup.id), topup);
      queryClient.invalidateQueries({ queryKey: WALLET_KEY });
      onCreated(topup);
    },
  });

  const options = optionsQuery.data;
  const suggestedText = suggestedAmount && options ? groupThousands(Math.max(suggestedAmount, options.minAmount)) : "";
  const amountText = typedText ?? suggestedText;
  const amount = parseAmount(amountText);

  const setAmountText = (text) => {
    setTypedText(text);
    setAmountError(null);
    mutation.clearError();
  };

  const submitTopup = () => {
    const errorKey = getAmountErrorKey(amount, options);
    if (errorKey) setAmountError(t(errorKey, options));
    else mutation.submitRequest({ amount, ...payment });
  };

  return { optionsQuery, amount, amountText, setAmountText, amountError, payment, setPayment, submitTopup, mutation };
};
