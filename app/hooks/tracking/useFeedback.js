import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

import { rateOrder, tipOrder } from "../../api/generated/operations";
import { applyOrderUpdate, getOrderKey } from "../orders/orderCache";
import { useIsOffline } from "../useIsOffline";
import { useIdempotentMutation } from "../useIdempotentMutation";
import { useSingleMutation } from "../useSingleMutation";
import { WALLET_KEY } from "../wallet/useWallet";
import { useTipInput } from "./useTipInput";

/** The rating and the tip of a completed order. The rating is sent first, so a refused tip does not lose it. */
export const useFeedback = (order, { onSubmitted }) => {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const [rating, setRating] = useState(0);
  const tip = useTipInput(order.tipOptions);
  const orderId = order.id;
  const hasRating = order.canRate && rating > 0;
  const hasTip = order.canTip && Boolean(tip.amount);

  const callbacks = {
    onSuccess: (updatedOrder) => applyOrderUpdate(queryClient, updatedOrder),
    onError: () => queryClient.invalidateQueries({ queryKey: getOrderKey(orderId) }),
  };
  const ratingMutation = useSingleMutation({
    mutationFn: () => rateOrder({ orderId, body: { rating } }),
    ...callbacks,
  });
  const tipPayment = useIdempotentMutation({
    scope: `tip:${orderId}`,
    mutationFn: (body, idempotencyKey) => tipOrder({ orderId, body, idempotencyKey }),
    ...callbacks,
  });

  const submitTip = async () => {
    if (hasTip) {
      const { error } = await tipPayment.submitRequest({ amount: tip.amount });
      queryClient.invalidateQueries({ queryKey: WALLET_KEY });
      if (error) return;
    }
    onSubmitted();
  };

  const submitFeedback = () => {
    if (hasTip && !tip.validateTip()) return;
    if (hasRating) ratingMutation.mutate(undefined, { onSuccess: submitTip });
    else submitTip();
  };

  return {
    rating,
    setRating,
    // A request whose response was lost may have been stored, which the refetched order shows.
    ratingError: order.rating ? null : ratingMutation.error,
    tip,
    tipAmount: hasTip ? tip.amount : undefined,
    tipPayment,
    submitFeedback,
    canSubmit: (hasRating || hasTip) && !isOffline,
    isPending: ratingMutation.isPending || tipPayment.isPending,
  };
};
