import { StyleSheet } from "react-native";

import { spacing } from "../../constants/theme";
import RouteStops from "../places/RouteStops";
import { Card } from "../ui";

const OrderStops = ({ order, variant = "plain" }) => (
  <Card variant={variant} style={styles.card}>
    <RouteStops
      pickup={{ title: order.pickup.text, subtitle: order.pickupNote }}
      dropoff={{ title: order.dropoff.text, subtitle: order.dropoffNote }}
    />
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});

export default OrderStops;
