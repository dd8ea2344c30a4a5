import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { getWithdrawalOptions, inquireBankAccount } from "../../api/generated/operations";
import { useErrorMessage } from "../useErrorMessage";
import { useSingleMutation } from "../useSingleMutation";
import { WALLET_KEY } from "../wallet/useWallet";

/** `onFound` receives `{ bank, accountNumber, holderName, isOwnName }`. */
export const useBankAccountForm = ({ onFound }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [account, setAccount] = useState({ bank: "bca", accountNumber: "" });
  const optionsQuery = useQuery({ queryKey: [...WALLET_KEY, "withdrawalOptions"], queryFn: getWithdrawalOptions });
  const inquiry = useSingleMutation({ mutationFn: (body) => inquireBankAccount({ body }), onSuccess: onFound });

  const changeAccount = (changes) => {
    setAccount({ ...account, ...changes });
    if (inquiry.error) inquiry.reset();
  };

  const checkAccount = ({ bank, accountNumber }) => {
    setAccount({ bank, accountNumber });
    inquiry.mutate({ bank, accountNumber });
  };

  const { error, isPending } = inquiry;
  const errorMessage =
    error && (error.code === "invalid_request" ? t("payments.withdrawal.invalidNumber") : getErrorMessage(error));
  return { account, changeAccount, errorMessage, isPending, optionsQuery, checkAccount };
};
