import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { formatRupiah } from "../../utils/money";
import { formatServiceName, getOrderIllustration } from "../../utils/orders";
import { IconBox, Text } from "../ui";

const OrderHeading = ({ order, subtitle }) => (
  <View style={styles.row}>
    <IconBox illustration={getOrderIllustration(order)} tone={order.kind} />
    <View style={styles.texts}>
      <View style={styles.titleRow}>
        <Text variant="bodyStrong">{formatServiceName(order)}</Text>
        <Text weight="bold">{formatRupiah(order.total)}</Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {subtitle}
      </Text>
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
  titleRow: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: spacing.sm },
});

export default OrderHeading;
