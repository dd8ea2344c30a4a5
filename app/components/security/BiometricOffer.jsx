import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { useBiometrics } from "../../hooks/security/useBiometrics";
import { useSingleMutation } from "../../hooks/useSingleMutation";
import { Button, ErrorNotice, IconBox, Notice, Screen, Text } from "../ui";

/** The last step of profile setup. `pin` is the PIN that the user has just created. */
const BiometricOffer = ({ pin, onDone }) => {
  const { t } = useTranslation();
  const enableMutation = useSingleMutation({
    mutationFn: useBiometrics().enableBiometrics,
    onSuccess: (isEnabled) => isEnabled && onDone(),
  });

  const footer = (
    <>
      <ErrorNotice error={enableMutation.error} />
      {enableMutation.data === false && <Notice tone="warning" message={t("security.biometrics.notEnabled")} />}
      <Button
        title={t("security.offer.accept")}
        isLoading={enableMutation.isPending}
        onPress={() => enableMutation.mutate(pin)}
      />
      <Button variant="link" title={t("auth.pin.skip")} isDisabled={enableMutation.isPending} onPress={onDone} />
    </>
  );

  return (
    <Screen leading="none" isScrollable footer={footer}>
      <View style={styles.offer}>
        <IconBox icon="finger-print" size={136} isRound style={styles.icon} />
        <Text role="heading" variant="heading" align="center">
          {t("security.offer.title")}
        </Text>
        <Text color="textSecondary" align="center">
          {t("security.offer.message")}
        </Text>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  offer: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.sm },
  icon: { marginBottom: spacing.lg },
});

export default BiometricOffer;
