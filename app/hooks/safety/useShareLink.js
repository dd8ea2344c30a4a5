import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { revokeShareLink, shareOrder } from "../../api/generated/operations";
import { applyOrderUpdate, getOrderKey } from "../orders/orderCache";
import { useServices } from "../useServices";
import { useSingleMutation } from "../useSingleMutation";

/** Gets the order's public link and opens the system share sheet with it. */
export const useOrderSharing = (order) => {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const queryClient = useQueryClient();

  return useSingleMutation({
    mutationFn: async () => {
      const { url } = await shareOrder({ orderId: order.id });
      queryClient.invalidateQueries({ queryKey: getOrderKey(order.id) });
      await sharing.shareText({ text: t("safety.share.message", { context: order.kind, url }) });
    },
  });
};

export const useShareLinkRevocation = (orderId) => {
  const queryClient = useQueryClient();
  return useSingleMutation({
    mutationFn: () => revokeShareLink({ orderId }),
    onSuccess: (order) => applyOrderUpdate(queryClient, order),
  });
};
