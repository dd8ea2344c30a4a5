import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { unfollowOrder } from "../../stores/followedOrdersStore";

/** Removes an ended order from Home once the calling screen has shown it. */
export const useAcknowledgeOutcome = (order) => {
  const isFocused = useIsFocused();
  const endedOrderId = order && !order.isActive ? order.id : null;

  useEffect(() => {
    if (isFocused && endedOrderId) unfollowOrder(endedOrderId);
  }, [isFocused, endedOrderId]);
};
