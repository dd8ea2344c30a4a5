import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { usePinEntry } from "../../hooks/security/usePinEntry";
import { useIsOffline } from "../../hooks/useIsOffline";
import { formatCountdown } from "../../utils/units";
import { Button, IconBox, Text } from "../ui";
import PinHeading from "./PinHeading";
import PinPad from "./PinPad";

const FreezeCountdown = ({ remainingSeconds }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.freeze}>
      <IconBox illustration="snowflake" tone="driver" size={88} isRound />
      <Text role="alert" variant="title" align="center">
        {t("wallet.frozen.title")}
      </Text>
      <Text color="textSecondary" align="center">
        {t("security.frozen.message")}
      </Text>
      <Text role="timer" variant="display" color="brandText" style={styles.countdown}>
        {formatCountdown(remainingSeconds)}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {t("security.frozen.hint")}
      </Text>
    </View>
  );
};

/** Asks for the existing PIN. `unlocksApp` keeps biometrics usable during a freeze, which only concerns payments. */
const PinEntry = ({ prompt, title, message, isCompact, unlocksApp = false, onForgotPress }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const entry = usePinEntry(prompt);
  const titleKey = prompt.isChecking ? "security.pin.checkingTitle" : "security.pin.title";
  const hintKey = (prompt.isChecking && "payments.checking") || (isOffline && "security.pin.offline");

  return (
    <>
      {entry.frozenSeconds > 0 ? (
        <>
          <FreezeCountdown remainingSeconds={entry.frozenSeconds} />
          {unlocksApp && entry.hasBiometrics && (
            <Button icon="finger-print" title={t("security.biometrics.use")} onPress={entry.submitBiometrics} />
          )}
        </>
      ) : (
        <>
          <PinHeading title={title ?? t(titleKey)} message={message} isCompact={isCompact} />
          <PinPad
            error={isOffline ? null : entry.errorMessage}
            hint={hintKey && t(hintKey)}
            isPending={prompt.isPending}
            isDisabled={isOffline}
            onComplete={entry.submitPin}
            onBiometricsPress={entry.hasBiometrics ? entry.submitBiometrics : undefined}
          />
        </>
      )}
      <Button variant="link" title={t("security.pin.forgot")} isDisabled={prompt.isPending} onPress={onForgotPress} />
    </>
  );
};

const styles = StyleSheet.create({
  freeze: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.sm },
  countdown: { fontVariant: ["tabular-nums"] },
});

export default PinEntry;
