import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../constants/theme";
import { formatRupiah, formatSignedRupiah } from "../../utils/money";
import { Card, DetailRow, Divider } from "../ui";

/** Lists `rows` (`{label, amount}`), then the discount and the total of the quote `option`. */
const PriceBreakdown = ({ rows, option, variant = "filled", style }) => {
  const { t } = useTranslation();

  return (
    <Card variant={variant} style={style}>
      {rows.map(({ label, amount }) => (
        <DetailRow key={label} label={label} value={formatRupiah(amount)} />
      ))}
      {option.discount > 0 && (
        <DetailRow label={t("checkout.discount")} value={formatSignedRupiah(-option.discount)} valueColor="success" />
      )}
      <Divider style={styles.divider} />
      <DetailRow isStrong label={t("checkout.total")} value={formatRupiah(option.total)} />
    </Card>
  );
};

const styles = StyleSheet.create({
  divider: { marginVertical: spacing.sm },
});

export default PriceBreakdown;
