import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { useIsNarrow } from "../../hooks/useIsNarrow";
import { Icon, Text, Touchable } from "../ui";

const ACTIONS = [
  { routeName: "TopUp", icon: "add-circle", titleKey: "common.topUp" },
  { routeName: "Transfer", icon: "paper-plane", titleKey: "wallet.transfer" },
  { routeName: "QrPay", icon: "qr-code", titleKey: "wallet.qrPay" },
];

const WalletActions = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStacked = useIsNarrow();

  return (
    <View style={styles.actions}>
      {ACTIONS.map(({ routeName, icon, titleKey }) => (
        <Touchable
          key={routeName}
          label={t(titleKey)}
          onPress={() => navigation.navigate(routeName)}
          style={[styles.action, isStacked && styles.stackedAction]}
        >
          <Icon name={icon} color="brand" />
          <Text variant="label" weight="semibold" align="center">
            {t(titleKey)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.page,
  },
  action: { flex: 1, minHeight: 48, flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6 },
  stackedAction: { flexDirection: "column", gap: 2, paddingVertical: spacing.sm },
});

export default WalletActions;
