import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { formatDateTime } from "../../utils/dates";
import { formatPhoneNumber } from "../../utils/phone";
import { AmountText, Badge, Card, DetailRow, IconBox, ModalSheet, Text } from "../ui";
import BillStatusBadge from "./BillStatusBadge";
import { describeTransaction, isBillDebit } from "./describeTransaction";
import TransactionActions from "./TransactionActions";

const TransactionSheet = ({ transaction, onClose }) => {
  const { t } = useTranslation();
  const description = describeTransaction(t, transaction);
  const { counterpartyPhone, createdAt, note } = transaction;
  const valuesByLabelKey = {
    time: formatDateTime(createdAt),
    phone: counterpartyPhone && formatPhoneNumber(counterpartyPhone),
    [note ? "note" : "description"]: description.detail,
  };

  return (
    <ModalSheet
      isVisible
      title={t("wallet.detail.title")}
      onClose={onClose}
      footer={<TransactionActions transaction={transaction} onNavigate={onClose} />}
    >
      <Card variant="filled" style={styles.summary}>
        <IconBox icon={description.icon} tone={description.tone} size={52} isRound />
        <Text variant="subtitle" align="center" style={styles.title}>
          {description.title}
        </Text>
        <AmountText color={description.amountColor}>{description.amountText}</AmountText>
        {isBillDebit(transaction) ? (
          <BillStatusBadge paymentId={transaction.refId} style={styles.badge} />
        ) : (
          <Badge label={description.statusText} tone={description.statusTone} style={styles.badge} />
        )}
        {description.explanation ? (
          <Text variant="caption" color="textSecondary" align="center">
            {description.explanation}
          </Text>
        ) : null}
      </Card>
      <View>
        {Object.entries(valuesByLabelKey)
          .filter(([, value]) => value)
          .map(([labelKey, value]) => (
            <DetailRow key={labelKey} label={t(`wallet.detail.${labelKey}`)} value={value} />
          ))}
      </View>
    </ModalSheet>
  );
};

const styles = StyleSheet.create({
  summary: { alignItems: "center", gap: spacing.xs },
  title: { alignSelf: "stretch", marginTop: spacing.xs },
  badge: { alignSelf: "center", marginBottom: spacing.xs },
});

export default TransactionSheet;
