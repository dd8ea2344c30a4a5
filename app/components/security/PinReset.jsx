import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { useCurrentUser } from "../../hooks/auth/useCurrentUser";
import { useIsOffline } from "../../hooks/useIsOffline";
import { Button, IconBox, Text } from "../ui";
import NewPinEntry from "./NewPinEntry";
import PinHeading from "./PinHeading";
import PinResetCodeEntry from "./PinResetCodeEntry";

const CONSEQUENCE_ICONS = { payouts: "time-outline", devices: "phone-portrait-outline", freeze: "snow-outline" };

const ResetIntroduction = ({ isCompact, isDisabled, onContinuePress, onCancelPress }) => {
  const { t } = useTranslation();

  return (
    <>
      <PinHeading
        illustration="key"
        title={t("security.reset.title")}
        message={t("security.reset.message")}
        isCompact={isCompact}
      />
      <View style={styles.consequences}>
        {Object.entries(CONSEQUENCE_ICONS).map(([name, icon]) => (
          <View key={name} style={styles.consequence}>
            <IconBox icon={icon} size={36} isRound />
            <Text variant="label" weight="regular" style={styles.consequenceText}>
              {t(`security.reset.consequences.${name}`)}
            </Text>
          </View>
        ))}
      </View>
      <Button title={t("common.continue")} isDisabled={isDisabled} onPress={onContinuePress} />
      <Button variant="link" title={t("common.cancel")} onPress={onCancelPress} />
    </>
  );
};

/** Replaces a forgotten PIN: the consequences, the new PIN, the SMS code, the result. */
const PinReset = ({ isCompact, onDone, onCancel }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const user = useCurrentUser().data;
  const [step, setStep] = useState({ name: "introduction" });

  switch (step.name) {
    case "introduction":
      return (
        <ResetIntroduction
          isCompact={isCompact}
          isDisabled={isOffline || !user}
          onContinuePress={() => setStep({ name: "pin" })}
          onCancelPress={onCancel}
        />
      );
    case "pin":
      return (
        <NewPinEntry
          title={t("security.pin.newTitle")}
          isCompact={isCompact}
          onSubmit={(pin) => setStep({ name: "code", pin })}
          onCancel={onCancel}
        />
      );
    case "code":
      return (
        <PinResetCodeEntry
          phone={user.phone}
          pin={step.pin}
          isCompact={isCompact}
          onReset={() => setStep({ name: "done" })}
        />
      );
    default:
      return (
        <>
          <View style={styles.result}>
            <IconBox illustration="shield" tone="success" size={88} isRound />
            <PinHeading title={t("security.reset.doneTitle")} message={t("security.reset.doneMessage")} isCompact />
          </View>
          <Button title={t("common.done")} onPress={onDone} />
        </>
      );
  }
};

const styles = StyleSheet.create({
  consequences: { flexGrow: 1, gap: spacing.md, paddingVertical: spacing.sm },
  consequence: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  consequenceText: { flex: 1 },
  result: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.lg, paddingBottom: spacing.md },
});

export default PinReset;
