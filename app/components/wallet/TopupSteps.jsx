import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { Card, SectionHeader, Text } from "../ui";

const STEP_KEYS = ["open", "enterCode", "pay"];

const TopupSteps = ({ topup }) => {
  const { t } = useTranslation();
  const values = { channel: t(`wallet.variants.${topup.instructions.channel}`), amount: topup.amount };

  return (
    <Card variant="plain" style={styles.card}>
      <SectionHeader title={t("wallet.topUp.howToPay")} />
      {STEP_KEYS.map((stepKey, index) => (
        <View key={stepKey} style={styles.step}>
          <View style={styles.number}>
            <Text variant="caption" weight="bold" color="brandText" allowFontScaling={false}>
              {index + 1}
            </Text>
          </View>
          <Text style={styles.stepText}>{t(`wallet.methods.${topup.method}.steps.${stepKey}`, values)}</Text>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.xl },
  step: { flexDirection: "row", gap: spacing.md },
  number: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.brandFill,
  },
  stepText: { flex: 1 },
});

export default TopupSteps;
