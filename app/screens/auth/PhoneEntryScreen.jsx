import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import LanguageButton from "../../components/auth/LanguageButton";
import StepHeading from "../../components/auth/StepHeading";
import { Button, PhoneField, Screen } from "../../components/ui";
import { spacing } from "../../constants/theme";
import { useRequestCode } from "../../hooks/auth/useRequestCode";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useIsOffline } from "../../hooks/useIsOffline";
import { showDialog } from "../../stores/dialogStore";
import { parsePhoneNumber } from "../../utils/phone";

const PhoneEntryScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const requestCode = useRequestCode();
  const [text, setText] = useState("");
  const [error, setError] = useState(null);

  const handleChangeText = (nextText) => {
    setText(nextText);
    setError(null);
  };

  const handleSubmit = () => {
    const phone = parsePhoneNumber(text);
    setError(phone ? null : { code: "invalid_phone_number" });
    if (!phone) return;
    requestCode.mutate(phone, { onSuccess: () => navigation.navigate("CodeEntry", { phone }), onError: setError });
  };

  const showPrivacyNotice = () =>
    showDialog({ illustration: "shield", title: t("auth.privacy.title"), message: t("auth.privacy.message") });

  const footer = (
    <Button
      title={t("auth.phone.submit")}
      isLoading={requestCode.isPending}
      isDisabled={isOffline}
      onPress={handleSubmit}
    />
  );

  return (
    <Screen leading={<LanguageButton style={styles.languageButton} />} isScrollable footer={footer}>
      <StepHeading illustration="wave" title={t("auth.phone.title")}>
        {t("auth.phone.message")}
      </StepHeading>
      <PhoneField
        label={t("auth.phone.label")}
        value={text}
        error={error && getErrorMessage(error)}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
        autoFocus
      />
      <Button
        variant="link"
        icon="shield-checkmark-outline"
        title={t("auth.privacy.title")}
        onPress={showPrivacyNotice}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  languageButton: { alignSelf: "flex-start", marginLeft: spacing.sm },
});

export default PhoneEntryScreen;
