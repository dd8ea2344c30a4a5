import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { useArrivalMinutes, useIsPositionStale } from "../../hooks/tracking/useDriverSignal";
import { unfollowOrder } from "../../stores/followedOrdersStore";
import { formatOrderStatus, getOrderIllustration, hasActiveJob } from "../../utils/orders";
import { formatDuration } from "../../utils/units";
import { Icon, IconBox, IconButton, Text, Touchable } from "../ui";

const StatusDetails = ({ order }) => {
  const { t } = useTranslation();
  const minutes = useArrivalMinutes(order);
  const isStale = useIsPositionStale(order);
  const details = [
    isStale && t("tracking.reconnecting"),
    minutes !== null && t("tracking.arrivesIn", { duration: formatDuration(minutes * 60) }),
    order.canRate && t("orders.rate"),
    hasActiveJob(order) ? order.driver.plate : (order.food ? order.pickup : order.dropoff).text,
  ];

  return (
    <Text variant="caption" color="textSecondary" numberOfLines={1}>
      {details.filter(Boolean).join(" · ")}
    </Text>
  );
};

/** Opens Tracking. The card of an order that has ended can be dismissed. */
const OrderStatusCard = ({ order, style }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={[styles.card, style]}>
      <Touchable onPress={() => navigation.navigate("Tracking", { orderId: order.id })} style={styles.content}>
        <IconBox illustration={getOrderIllustration(order)} size={42} isRound />
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {formatOrderStatus(order)}
          </Text>
          <StatusDetails order={order} />
        </View>
        {order.isActive && <Icon name="chevron-forward" size={20} color="brand" />}
      </Touchable>
      {!order.isActive && (
        <IconButton
          icon="close"
          color="textSecondary"
          label={t("common.close")}
          onPress={() => unfollowOrder(order.id)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.brand,
    borderRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  content: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm, padding: spacing.sm },
  texts: { flex: 1 },
});

export default OrderStatusCard;
