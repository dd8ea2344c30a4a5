import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { formatTime } from "../../utils/dates";
import { Text } from "../ui";
import OrderSection from "./OrderSection";

const OrderTimeline = ({ order, variant }) => {
  const { t } = useTranslation();

  return (
    <OrderSection title={t("orders.detail.timeline")} variant={variant}>
      {order.timeline.map(({ status, createdAt }, index) => {
        const isLatest = index === order.timeline.length - 1;
        return (
          <View accessible key={index} style={styles.row}>
            <View style={styles.markerColumn}>
              <View style={[styles.line, index > 0 && styles.visibleLine]} />
              <View style={[styles.dot, isLatest && styles.latestDot]} />
              <View style={[styles.line, !isLatest && styles.visibleLine]} />
            </View>
            <Text weight={isLatest ? "semibold" : "regular"} style={styles.label}>
              {t(`orders.timeline.${index === 0 ? "placed" : status}`, { context: order.kind })}
            </Text>
            <Text variant="label" color="textSecondary">
              {formatTime(createdAt)}
            </Text>
          </View>
        );
      })}
    </OrderSection>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  markerColumn: { alignSelf: "stretch", alignItems: "center" },
  line: { flex: 1, width: 2 },
  visibleLine: { backgroundColor: colors.handle },
  dot: { width: 10, height: 10, borderRadius: radii.full, backgroundColor: colors.handle },
  latestDot: { backgroundColor: colors.brand },
  label: { flex: 1, paddingVertical: 6 },
});

export default OrderTimeline;
