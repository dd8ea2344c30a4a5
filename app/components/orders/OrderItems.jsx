import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { formatRupiah } from "../../utils/money";
import { Text } from "../ui";
import OrderSection from "./OrderSection";

const OrderItems = ({ order, variant }) => {
  const { t } = useTranslation();

  return (
    <OrderSection title={t("orders.detail.items")} variant={variant}>
      {order.food.items.map(({ name, qty, price, note }, index) => (
        <View accessible key={index} style={styles.row}>
          <Text weight="semibold" color="brandText" style={styles.quantity}>
            {qty}×
          </Text>
          <View style={styles.texts}>
            <Text>{name}</Text>
            {note ? (
              <Text variant="caption" color="textSecondary">
                {note}
              </Text>
            ) : null}
          </View>
          <Text weight="medium">{formatRupiah(price * qty)}</Text>
        </View>
      ))}
    </OrderSection>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm, paddingVertical: 6 },
  quantity: { minWidth: spacing.xxl },
  texts: { flex: 1 },
});

export default OrderItems;
