import { useQueryClient } from "@tanstack/react-query";

import { isRefusal } from "../../api/ApiError";
import { cancelOrder } from "../../api/generated/operations";
import { showToast } from "../../stores/toastStore";
import { applyOrderUpdate, getOrderKey } from "../orders/orderCache";
import { useErrorMessage } from "../useErrorMessage";
import { useSingleMutation } from "../useSingleMutation";
import { WALLET_KEY } from "../wallet/useWallet";

export const useCancelOrder = (orderId) => {
  const queryClient = useQueryClient();
  const getErrorMessage = useErrorMessage();

  return useSingleMutation({
    mutationFn: (reason) => cancelOrder({ orderId, body: { reason } }),
    onSuccess: (order) => {
      applyOrderUpdate(queryClient, order);
      queryClient.invalidateQueries({ queryKey: WALLET_KEY });
    },
    onError: (error) => {
      // The refetch removes the form of an order that can no longer be cancelled, so a toast carries the refusal.
      if (isRefusal(error)) showToast({ tone: "error", message: getErrorMessage(error) });
      queryClient.invalidateQueries({ queryKey: getOrderKey(orderId) });
    },
  });
};
