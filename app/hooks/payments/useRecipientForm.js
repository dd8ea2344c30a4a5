import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { listRecentRecipients, lookUpRecipient } from "../../api/generated/operations";
import { formatPhoneNumber, parsePhoneNumber } from "../../utils/phone";
import { useErrorMessage } from "../useErrorMessage";
import { useSingleMutation } from "../useSingleMutation";
import { WALLET_KEY } from "../wallet/useWallet";

/** `onFound` receives `{ phone, maskedName }`. */
export const useRecipientForm = ({ initialPhone, onFound }) => {
  const getErrorMessage = useErrorMessage();
  const [phoneText, setPhoneText] = useState(initialPhone ? formatPhoneNumber(initialPhone) : "");
  const [error, setError] = useState(null);
  const recentQuery = useQuery({ queryKey: [...WALLET_KEY, "recentRecipients"], queryFn: listRecentRecipients });
  const lookup = useSingleMutation({
    mutationFn: (phone) => lookUpRecipient({ body: { phone } }),
    onSuccess: onFound,
    onError: setError,
  });

  const changePhoneText = (text) => {
    setPhoneText(text);
    setError(null);
  };

  const submitPhone = () => {
    const phone = parsePhoneNumber(phoneText);
    setError(phone ? null : { code: "invalid_phone_number" });
    if (phone) lookup.mutate(phone);
  };

  return {
    phoneText,
    changePhoneText,
    errorMessage: error && getErrorMessage(error),
    isPending: lookup.isPending,
    recentQuery,
    submitPhone,
  };
};
