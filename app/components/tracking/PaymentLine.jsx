import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { formatRupiah } from "../../utils/money";
import { Icon, Text } from "../ui";

const PaymentLine = ({ order }) => {
  const { t } = useTranslation();

  return (
    <View accessible style={styles.row}>
      <Icon name={order.paymentMethod === "cash" ? "cash-outline" : "wallet-outline"} size={18} color="textSecondary" />
      <Text color="textSecondary" style={styles.label}>
        {t(`tracking.paymentMethods.${order.paymentMethod}`)}
      </Text>
      <Text weight="bold">{formatRupiah(order.total)}</Text>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  label: { flex: 1 },
});

export default PaymentLine;
