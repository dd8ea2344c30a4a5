import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { useIsOffline } from "../../hooks/useIsOffline";
import { formatPhoneNumber } from "../../utils/phone";
import {
  Avatar,
  Button,
  EmptyState,
  IconButton,
  ListRow,
  ListSkeleton,
  PhoneField,
  QueryView,
  Screen,
  SectionHeader,
} from "../ui";
import PaymentNotice from "./PaymentNotice";

const RecentRecipients = ({ recipients, onSelect }) => {
  const { t } = useTranslation();
  if (recipients.length === 0) {
    return (
      <EmptyState
        illustration="moneyTransfer"
        title={t("payments.transfer.emptyTitle")}
        message={t("payments.transfer.emptyMessage")}
      />
    );
  }

  return (
    <View>
      <SectionHeader isOverline title={t("payments.transfer.recent")} />
      {recipients.map((recipient) => (
        <ListRow
          key={recipient.phone}
          hasDivider
          leading={<Avatar name={recipient.maskedName} size={44} />}
          title={recipient.maskedName || t("payments.transfer.unnamed")}
          subtitle={formatPhoneNumber(recipient.phone)}
          onPress={() => onSelect(recipient)}
        />
      ))}
    </View>
  );
};

/** `form` comes from useRecipientForm. */
const RecipientStep = ({ form, payment, onSelect }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  const footer = (
    <>
      <PaymentNotice payment={payment} />
      <Button
        title={t("common.continue")}
        isLoading={form.isPending}
        isDisabled={isOffline}
        onPress={form.submitPhone}
      />
    </>
  );
  const scanButton = (
    <IconButton
      icon="qr-code-outline"
      color="brand"
      label={t("payments.qr.scan")}
      onPress={() => navigation.replace("QrPay")}
    />
  );

  return (
    <Screen isScrollable title={t("wallet.transfer")} headerRight={scanButton} footer={footer}>
      <PhoneField
        label={t("payments.transfer.phone")}
        value={form.phoneText}
        error={form.errorMessage}
        autoComplete="off"
        enterKeyHint="next"
        onChangeText={form.changePhoneText}
        onSubmitEditing={form.submitPhone}
      />
      <QueryView
        query={form.recentQuery}
        skeleton={<ListSkeleton rowCount={3} hasGroupTitle style={styles.skeleton} />}
      >
        {({ items }) => <RecentRecipients recipients={items} onSelect={onSelect} />}
      </QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  skeleton: { marginTop: -spacing.xl },
});

export default RecipientStep;
