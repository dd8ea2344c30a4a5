import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { colors, radii, shadows, spacing, TOUCH_TARGET } from "../../constants/theme";
import { useIsOffline } from "../../hooks/useIsOffline";
import { Switch, Text } from "../ui";

const OnlineSwitch = ({ isOnline, availability }) => {
  const { t } = useTranslation();
  const isDisconnected = useIsOffline();
  const { canGoOnline, isPending, setOnline } = availability;

  return (
    <View style={styles.container}>
      {isPending && <ActivityIndicator aria-label={t("common.loading")} color={colors.success} />}
      <Text variant="bodyStrong" color={isOnline ? "success" : "textSecondary"}>
        {t(isOnline ? "driver.online" : "driver.offline")}
      </Text>
      <Switch
        label={t("driver.online")}
        color="success"
        value={isOnline}
        isDisabled={isPending || isDisconnected || !(isOnline || canGoOnline)}
        onValueChange={setOnline}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.page,
    ...shadows.floating,
  },
});

export default OnlineSwitch;
