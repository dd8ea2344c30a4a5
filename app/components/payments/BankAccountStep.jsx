import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { useIsOffline } from "../../hooks/useIsOffline";
import { BlockSkeleton, Button, ChipRow, ListRow, QueryView, Screen, SectionHeader, Text, TextField } from "../ui";
import PaymentNotice from "./PaymentNotice";

const MAX_ACCOUNT_NUMBER_LENGTH = 32;

const BankAccountFields = ({ form, banks, recentAccounts }) => {
  const { t } = useTranslation();

  return (
    <>
      <View style={styles.banks}>
        <Text variant="label" weight="semibold">
          {t("payments.withdrawal.bank")}
        </Text>
        <ChipRow
          isWrapped
          options={banks.map((bank) => ({ value: bank, label: t(`wallet.variants.${bank}`) }))}
          value={form.account.bank}
          onChange={(bank) => form.changeAccount({ bank })}
        />
      </View>
      <TextField
        label={t("payments.withdrawal.accountNumber")}
        hint={t("payments.withdrawal.accountHint")}
        value={form.account.accountNumber}
        error={form.errorMessage}
        inputMode="numeric"
        enterKeyHint="next"
        maxLength={MAX_ACCOUNT_NUMBER_LENGTH}
        onChangeText={(accountNumber) => form.changeAccount({ accountNumber })}
        onSubmitEditing={() => form.checkAccount(form.account)}
      />
      {recentAccounts.length > 0 && (
        <View>
          <SectionHeader isOverline title={t("payments.withdrawal.recent")} />
          {recentAccounts.map((account) => (
            <ListRow
              key={`${account.bank}:${account.accountNumber}:${account.holderName}`}
              hasDivider
              illustration="bank"
              title={account.holderName}
              subtitle={`${t(`wallet.variants.${account.bank}`)} · ${account.accountNumber}`}
              onPress={() => form.checkAccount(account)}
            />
          ))}
        </View>
      )}
    </>
  );
};

/** `form` comes from useBankAccountForm. */
const BankAccountStep = ({ form, payment }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  const footer = (
    <>
      <PaymentNotice payment={payment} />
      <Button
        title={t("payments.withdrawal.checkAccount")}
        isLoading={form.isPending}
        isDisabled={isOffline || !form.optionsQuery.data}
        onPress={() => form.checkAccount(form.account)}
      />
    </>
  );

  return (
    <Screen isScrollable title={t("payments.withdrawal.title")} footer={footer}>
      <QueryView query={form.optionsQuery} skeleton={<BlockSkeleton blockHeights={[124, 104]} />}>
        {(options) => <BankAccountFields form={form} {...options} />}
      </QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  banks: { gap: spacing.sm },
});

export default BankAccountStep;
