import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";

import { spacing } from "../../constants/theme";
import OrderStatusCard from "./OrderStatusCard";

/** One card fills the row. Several are narrower, so that the next one shows at the edge. */
const HomeOrders = ({ orders }) => {
  const { width: windowWidth } = useWindowDimensions();
  const cardWidth = windowWidth - 2 * spacing.lg - (orders.length > 1 ? spacing.xxl : 0);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + spacing.sm}
      decelerationRate="fast"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {orders.map((order) => (
        <OrderStatusCard key={order.id} order={order} style={{ width: cardWidth }} />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});

export default HomeOrders;
