import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { useCurrentUser } from "../../hooks/auth/useCurrentUser";
import { formatPhoneNumber } from "../../utils/phone";
import { Badge, Button, ChipRow, Stepper, Text, TextField } from "../ui";
import { getProviderName } from "./describeBill";

const BillFields = ({ form, providers, lookupError, numberInputRef, onChange, onSubmit }) => {
  const { t } = useTranslation();
  const ownPhone = useCurrentUser().data?.phone;
  const { fields, provider, isProviderAutomatic, numberFormat } = form;
  const isPhone = numberFormat.type === "phone";
  const providerOptions = providers.map((option) => ({ value: option.code, label: getProviderName(t, option) }));
  // Like a logo, the badge keeps its size: at a large font scale it would cover the last digits.
  const operatorBadge = isProviderAutomatic && provider && (
    <Badge tone="brand" label={provider.name} allowFontScaling={false} style={styles.operator} />
  );

  return (
    <>
      {!isProviderAutomatic && providers.length > 1 && (
        <ChipRow
          isWrapped
          options={providerOptions}
          value={fields.providerCode}
          onChange={(providerCode) => onChange({ providerCode })}
        />
      )}
      <TextField
        ref={numberInputRef}
        label={t(`bills.numbers.${numberFormat.type}`)}
        placeholder={t(`bills.form.placeholders.${numberFormat.type}`)}
        value={fields.numberText}
        onChangeText={(numberText) => onChange({ numberText })}
        error={form.numberError ?? lookupError}
        hint={t(`bills.form.hints.${numberFormat.type}`, { provider: provider?.name })}
        inputMode={isPhone ? "tel" : "numeric"}
        autoComplete={isPhone ? "tel" : "off"}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
        suffix={operatorBadge}
      />
      {isPhone && ownPhone && fields.numberText === "" && (
        <Button
          variant="small"
          icon="person-outline"
          title={t("bills.form.useOwnNumber")}
          onPress={() => onChange({ numberText: formatPhoneNumber(ownPhone) })}
          style={styles.shortcut}
        />
      )}
      {provider?.hasSecondaryId && (
        <TextField
          label={t("bills.form.secondaryId")}
          placeholder={t("bills.form.placeholders.secondaryId")}
          value={fields.secondaryIdText}
          onChangeText={(secondaryIdText) => onChange({ secondaryIdText })}
          error={form.secondaryIdError}
          hint={t("bills.form.secondaryIdHint")}
          inputMode="numeric"
          returnKeyType="done"
        />
      )}
      {provider?.maxMonthCount && (
        <View style={styles.months}>
          <Text variant="label" weight="semibold" style={styles.monthsLabel}>
            {t("bills.form.monthCount")}
          </Text>
          <Stepper
            label={t("bills.form.monthCount")}
            value={fields.monthCount}
            min={1}
            max={provider.maxMonthCount}
            onChange={(monthCount) => onChange({ monthCount })}
          />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  operator: { alignSelf: "center" },
  shortcut: { alignSelf: "flex-start" },
  months: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  monthsLabel: { flex: 1 },
});

export default BillFields;
