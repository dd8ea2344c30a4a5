import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { useOrderAgain } from "../../hooks/orders/useOrderAgain";
import { formatTime } from "../../utils/dates";
import { formatDistance } from "../../utils/units";
import RouteStops from "../places/RouteStops";
import { Button, Card, Touchable } from "../ui";
import OrderHeading from "./OrderHeading";
import OrderStatusBadge from "./OrderStatusBadge";

const PastOrderCard = ({ order }) => {
  const navigation = useNavigation();
  const { title, openBookingForm } = useOrderAgain(order);
  const { pickup, dropoff, food } = order;
  const dishNames = food?.items.map(({ qty, name }) => `${qty}×\u00a0${name}`).join(", ");

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => navigation.navigate("OrderDetail", { orderId: order.id })} style={styles.summary}>
        <OrderHeading order={order} subtitle={`${formatTime(order.createdAt)} · ${formatDistance(order.distanceKm)}`} />
        <RouteStops
          pickup={{ title: pickup.text, subtitle: dishNames }}
          dropoff={{ title: dropoff.text }}
          maxTitleLines={1}
        />
      </Touchable>
      <View style={styles.footer}>
        <OrderStatusBadge order={order} style={styles.badge} />
        <Button
          variant="small"
          title={title}
          style={styles.action}
          accessibilityHint={food ? pickup.text : dropoff.text}
          onPress={openBookingForm}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.md },
  summary: { gap: spacing.xs },
  footer: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { marginLeft: "auto" },
  badge: { alignSelf: "center" },
});

export default PastOrderCard;
