import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { BoundedText, Notice, Text } from "../ui";

/** The customer's view of an outstanding handover code. */
const HandoverCodeCard = ({ order: { kind, handover } }) => {
  const { t } = useTranslation();
  if (handover.attemptsLeft === 0) {
    return <Notice tone="warning" icon="lock-closed" message={t("safety.code.locked", { context: kind })} />;
  }

  const title = t("safety.code.title", { context: kind });
  const hint = t("safety.code.hint", { context: kind });

  return (
    <View accessible aria-label={`${title}: ${[...handover.code].join(" ")}. ${hint}`} style={styles.card}>
      <View style={styles.row}>
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        <BoundedText variant="heading" color="brandText" style={styles.code}>
          {handover.code}
        </BoundedText>
      </View>
      <Text variant="caption" color="textSecondary">
        {hint}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.brand,
    borderRadius: radii.xl,
    backgroundColor: colors.brandSurface,
  },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
  code: { letterSpacing: spacing.xs },
});

export default HandoverCodeCard;
