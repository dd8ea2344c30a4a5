import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { formatDateTime } from "../../utils/dates";
import { formatCancellationCause, getOrderMarkers, isUnfulfilled } from "../../utils/orders";
import Map from "../map/Map";
import { Card, Text } from "../ui";
import OrderHeading from "./OrderHeading";
import OrderStatusBadge from "./OrderStatusBadge";
import RefundNotice from "./RefundNotice";

const OrderSummary = ({ order }) => (
  <Card variant="plain" style={styles.card}>
    <View style={styles.map}>
      <Map polyline={order.polyline} markers={getOrderMarkers(order)} isInteractive={false} />
    </View>
    <View style={styles.details}>
      <OrderHeading order={order} subtitle={formatDateTime(order.createdAt)} />
      <OrderStatusBadge order={order} />
      {isUnfulfilled(order) && (
        <>
          <Text color="textSecondary">{formatCancellationCause(order)}</Text>
          <RefundNotice order={order} />
        </>
      )}
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: { padding: 0, overflow: "hidden" },
  map: { height: 200 },
  details: { gap: spacing.md, padding: spacing.lg },
});

export default OrderSummary;
