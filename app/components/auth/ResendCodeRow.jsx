import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { useRemainingSeconds } from "../../hooks/useRemainingSeconds";
import { Button, CountdownRing, Text } from "../ui";

const RING_SIZE = 44;

const ResendCodeRow = ({ resendAt, resendDelaySeconds, isPending, onResendPress }) => {
  const { t } = useTranslation();
  const remainingSeconds = useRemainingSeconds(resendAt);

  if (remainingSeconds === 0) {
    return (
      <View style={styles.row}>
        <Button
          variant="small"
          icon="refresh"
          title={t("auth.code.resend")}
          isLoading={isPending}
          onPress={onResendPress}
        />
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <CountdownRing remainingSeconds={remainingSeconds} totalSeconds={resendDelaySeconds} size={RING_SIZE} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{t("auth.code.notReceived")}</Text>
        <Text variant="label" weight="regular" color="textSecondary">
          {t("auth.code.resendLater")}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: RING_SIZE,
    marginTop: spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
  },
  text: { flexShrink: 1 },
});

export default ResendCodeRow;
