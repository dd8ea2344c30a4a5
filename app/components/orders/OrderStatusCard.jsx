import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useArrivalMinutes, useIsPositionStale } from "../../hooks/tracking/useDriverArrival";
import { unfollowOrder } from "../../stores/followedOrdersStore";
import { formatOrderStatus, getOrderIllustration, hasActiveJob } from "../../utils/orders";
import { formatDuration } from "../../utils/units";
import StatusCard from "./StatusCard";

/** Opens Tracking. The card of an order that has ended can be dismissed. */
const OrderStatusCard = ({ order, style }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const minutes = useArrivalMinutes(order);
  const isStale = useIsPositionStale(order);
  const details = [
    isStale && t("tracking.reconnecting"),
    minutes !== null && t("tracking.arrivesIn", { duration: formatDuration(minutes * 60) }),
    order.canRate && t("orders.rate"),
    hasActiveJob(order) ? order.driver.plate : (order.food ? order.pickup : order.dropoff).text,
  ];

  return (
    <StatusCard
      illustration={getOrderIllustration(order)}
      title={formatOrderStatus(order)}
      details={details.filter(Boolean).join(" · ")}
      onPress={() => navigation.navigate("Tracking", { orderId: order.id })}
      onDismiss={order.isActive ? undefined : () => unfollowOrder(order.id)}
      style={style}
    />
  );
};

export default OrderStatusCard;
