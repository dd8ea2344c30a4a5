import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { useWallet } from "../../hooks/wallet/useWallet";
import { formatRupiah } from "../../utils/money";
import PinSheet from "../security/PinSheet";
import { AmountText, Card, DetailRow, Divider, Screen, Text } from "../ui";
import FrozenNotice from "../wallet/FrozenNotice";
import PayButton from "./PayButton";
import PayeeCard from "./PayeeCard";

/** A payment's last step. Its button asks for the PIN and sends `body`. Rows without a value are left out. */
const ReviewStep = ({ payee, total, rows, actionTitle, payment, body, children }) => {
  const { t } = useTranslation();
  const walletQuery = useWallet();
  const balance = walletQuery.data?.balance;
  const balanceRow = { label: t("payments.review.balance"), value: balance !== undefined && formatRupiah(balance) };

  const footer = (
    <PayButton title={actionTitle} total={total} payment={payment} onPress={() => payment.startPayment(body)} />
  );

  return (
    <Screen
      isScrollable
      isGrouped
      title={t("payments.review.title")}
      footer={footer}
      updatedAt={walletQuery.dataUpdatedAt}
    >
      <FrozenNotice walletQuery={walletQuery} />
      <PayeeCard payee={payee} variant="plain" />
      {children}
      <Card variant="plain">
        <View style={styles.total}>
          <Text variant="label" color="textSecondary" align="center">
            {t("payments.review.total")}
          </Text>
          <AmountText align="center">{formatRupiah(total)}</AmountText>
        </View>
        <Divider style={styles.divider} />
        {[...rows, balanceRow]
          .filter((row) => row.value)
          .map((row) => (
            <DetailRow key={row.label} {...row} />
          ))}
      </Card>
      <PinSheet prompt={payment.pinPrompt} summary={t("payments.review.summary", { total, name: payee.name })} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  total: { paddingTop: spacing.xs },
  divider: { marginVertical: spacing.md },
});

export default ReviewStep;
