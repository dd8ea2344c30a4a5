import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { Notice, Text } from "../ui";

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
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      </View>
      <Text variant="heading" color="brandText" style={styles.code}>
        {handover.code}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.brand,
    borderRadius: radii.xl,
    backgroundColor: colors.brandSurface,
  },
  texts: { flex: 1 },
  code: { letterSpacing: spacing.xs },
});

export default HandoverCodeCard;
