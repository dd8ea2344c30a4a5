import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../constants/theme";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { ListRow, OptionRow } from "../ui";

const PromoOfferRow = ({ offer, isSelected, onSelect }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { promo, discount, errorCode, missingAmount } = offer;

  if (errorCode) {
    return (
      <ListRow
        icon="pricetag-outline"
        tone="neutral"
        title={promo.title}
        titleColor="textSecondary"
        subtitle={getErrorMessage({ code: errorCode, details: { missingAmount } })}
        subtitleColor={missingAmount ? "pending" : "textSecondary"}
        style={styles.refusedRow}
      />
    );
  }

  return (
    <OptionRow
      icon="pricetag"
      tone="success"
      title={promo.title}
      subtitle={`${t("promos.saving", { amount: discount })} · ${promo.code}`}
      subtitleColor="success"
      isSelected={isSelected}
      onPress={() => onSelect(promo.code)}
    />
  );
};

const styles = StyleSheet.create({
  refusedRow: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});

export default PromoOfferRow;
