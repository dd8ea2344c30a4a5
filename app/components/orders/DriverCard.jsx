import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { formatDecimal } from "../../utils/units";
import { Avatar, Card, Icon, Text } from "../ui";

const DriverCard = ({ driver, variant = "filled" }) => {
  const { t } = useTranslation();
  const { name, plate, vehicleModel } = driver;
  const rating = driver.rating === null ? null : formatDecimal(driver.rating);
  const ratingLabel = rating && t("tracking.driver.rating", { rating });
  const label = [name, ratingLabel, vehicleModel, t("tracking.driver.plate", { plate })].filter(Boolean).join(", ");

  return (
    <Card accessible aria-label={label} variant={variant} style={styles.card}>
      <Avatar name={name} size={46} />
      <View style={styles.details}>
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {name}
          </Text>
          <View style={styles.ratingRow}>
            <Icon name="star" size={13} color="star" />
            <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.vehicle}>
              {rating ?? t("tracking.driver.new")} · {vehicleModel}
            </Text>
          </View>
        </View>
        <View style={styles.plate}>
          <Text weight="bold">{plate}</Text>
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
  details: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.xs },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  ratingRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  vehicle: { flexShrink: 1 },
  plate: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderColor: colors.text,
    borderRadius: radii.sm,
    backgroundColor: colors.page,
  },
});

export default DriverCard;
