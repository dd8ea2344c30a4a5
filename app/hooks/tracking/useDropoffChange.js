import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { isRefusal } from "../../api/ApiError";
import { changeDropoff, createDropoffQuote } from "../../api/generated/operations";
import { showToast } from "../../stores/toastStore";
import { copyLocation } from "../../utils/places";
import { useQuote } from "../checkout/useQuote";
import { applyOrderUpdate } from "../orders/orderCache";
import { usePickAddress } from "../places/usePickAddress";
import { useIdempotentMutation } from "../useIdempotentMutation";
import { WALLET_KEY } from "../wallet/useWallet";

/**
 * `chooseDropoff` opens the address search. While `dropoff` is set, `option` is its price, awaiting `confirmChange`.
 */
export const useDropoffChange = (order) => {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const pickAddress = usePickAddress();
  const [dropoff, setDropoff] = useState(null);
  const orderId = order.id;

  const quoteQuery = useQuote({
    // The price depends on whether the pickup has happened.
    queryKey: ["dropoff", orderId, order.status, dropoff],
    fetchQuote: (signal) => createDropoffQuote({ orderId, body: { dropoff }, signal }),
    isEnabled: dropoff !== null,
  });
  const option = quoteQuery.options?.[0];

  const payment = useIdempotentMutation({
    scope: `dropoff:${orderId}`,
    mutationFn: (body, idempotencyKey) => changeDropoff({ orderId, body, idempotencyKey }),
    onSuccess: (changedOrder) => {
      setDropoff(null);
      applyOrderUpdate(queryClient, changedOrder);
      queryClient.invalidateQueries({ queryKey: WALLET_KEY });
      showToast({ tone: "success", message: t("tracking.dropoff.changed") });
    },
    onError: (error) => isRefusal(error) && quoteQuery.refetch(),
  });

  const chooseDropoff = async () => {
    setDropoff(null);
    payment.clearError();
    const location = await pickAddress({ purpose: "dropoff", initialLocation: order.dropoff });
    if (location) setDropoff(copyLocation(location));
  };

  return {
    dropoff,
    quoteQuery,
    option,
    payment,
    chooseDropoff,
    confirmChange: () => payment.submitRequest({ quoteId: option.quoteId }),
    dismissChange: () => setDropoff(null),
  };
};
