import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

import { isRefusal } from "../../api/ApiError";
import { createOrder } from "../../api/generated/operations";
import { usePaymentMethodStore } from "../../stores/paymentMethodStore";
import { triggerHaptic } from "../../utils/haptics";
import { applyOrderUpdate, getOrderKey, ORDERS_KEY } from "../orders/orderCache";
import { useIsOffline } from "../useIsOffline";
import { useIdempotentMutation } from "../useIdempotentMutation";
import { WALLET_KEY } from "../wallet/useWallet";
import { openTracking } from "./openTracking";
import { useOrderRefusal } from "./useOrderRefusal";

const usePaymentMethod = (initialPaymentMethod) => {
  const [paymentMethod, setPaymentMethod] = useState(
    () => initialPaymentMethod ?? usePaymentMethodStore.getState().paymentMethod,
  );
  const choosePaymentMethod = (nextMethod) => {
    setPaymentMethod(nextMethod);
    usePaymentMethodStore.setState({ paymentMethod: nextMethod });
  };
  return [paymentMethod, choosePaymentMethod];
};

/**
 * Holds the payment method and turns `option`, one option of `quoteQuery`, into an order.
 * `placeOrder(fields)` takes the order's other fields. On success only Home and Tracking remain on the stack.
 */
export const useCheckout = ({ scope, quoteQuery, option, initialPaymentMethod, onRemovePromo, onPlaced }) => {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const [paymentMethod, setPaymentMethod] = usePaymentMethod(initialPaymentMethod);
  const explainRefusal = useOrderRefusal({ onPayCash: () => setPaymentMethod("cash"), onRemovePromo });

  const { submitRequest, isPending, isChecking } = useIdempotentMutation({
    scope: `order:${scope}`,
    mutationFn: (body, idempotencyKey) => createOrder({ body, idempotencyKey }),
    // Home has already shown the outcome of such an order, so the user opened this form for a new one.
    isObsolete: (order) => queryClient.getQueryData(getOrderKey(order.id))?.isActive === false,
    onSuccess: (order) => {
      triggerHaptic("success");
      queryClient.invalidateQueries({ queryKey: WALLET_KEY });
      applyOrderUpdate(queryClient, order);
      // A response that was recovered after a restart shows the order as it was at creation.
      queryClient.invalidateQueries({ queryKey: ORDERS_KEY });
      openTracking(navigation, order.id);
      onPlaced?.(order);
    },
    onError: (error) => {
      if (isRefusal(error)) {
        quoteQuery.refetch();
        queryClient.invalidateQueries({ queryKey: WALLET_KEY });
      }
      explainRefusal(error);
    },
  });

  return {
    total: option?.total,
    omittedPromoCode: option?.quoteIdWithoutPromo ? option.promoCode : null,
    paymentMethod,
    setPaymentMethod,
    canPlaceOrder: Boolean(option) && !isOffline,
    placeOrder: (fields) =>
      submitRequest({ quoteId: option.quoteIdWithoutPromo ?? option.quoteId, paymentMethod, ...fields }),
    isPending,
    isChecking,
  };
};
