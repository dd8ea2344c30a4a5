import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { formatOrderHint, formatOrderStatus, getOrderIllustration } from "../../utils/orders";
import { BoundedText } from "../ui";
import ArrivalTime from "./ArrivalTime";
import SearchIndicator from "./SearchIndicator";

/** `updatedAt` is when `order` was received, from which its remaining durations count. */
const StatusHeading = ({ order, updatedAt }) => {
  const remainingSeconds = order.restaurantRemainingSeconds ?? order.searchRemainingSeconds;

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <BoundedText role="heading" variant="title">
          {formatOrderStatus(order)}
        </BoundedText>
        <BoundedText variant="label" weight="regular" color="textSecondary" numberOfLines={2}>
          {formatOrderHint(order)}
        </BoundedText>
      </View>
      {order.status === "searching" ? (
        <SearchIndicator illustration={getOrderIllustration(order)} deadlineMs={updatedAt + remainingSeconds * 1000} />
      ) : (
        <ArrivalTime order={order} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
});

export default StatusHeading;
