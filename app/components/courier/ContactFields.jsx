import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MAX_NAME_LENGTH } from "../../constants/names";
import { spacing } from "../../constants/theme";
import { PhoneField, SectionHeader, SwitchRow, TextField } from "../ui";

/** The name and phone number of `party`, which is "sender" or "recipient". The recipient can get a handover code. */
const ContactFields = ({ form, party }) => {
  const { t } = useTranslation();
  const nameField = `${party}Name`;
  const phoneField = `${party}Phone`;

  return (
    <View style={styles.section}>
      <SectionHeader title={t(`courier.${party}`)} />
      <TextField
        label={t(`courier.${nameField}`)}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.focusField(phoneField)}
        error={form.isInvalid(nameField) ? t("courier.nameRequired") : undefined}
        {...form.getFieldProps(nameField)}
      />
      <PhoneField
        label={t(`courier.${phoneField}`)}
        autoComplete="off"
        error={form.isInvalid(phoneField) ? t("courier.phoneInvalid") : undefined}
        {...form.getFieldProps(phoneField)}
      />
      {party === "recipient" && (
        <SwitchRow
          icon="keypad"
          title={t("safety.code.title_courier")}
          subtitle={t("safety.code.parcelSetting")}
          value={form.values.hasHandoverCode}
          onValueChange={(value) => form.setValue("hasHandoverCode", value)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});

export default ContactFields;
