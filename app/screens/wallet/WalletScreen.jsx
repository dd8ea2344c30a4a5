import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import SpendingCard from "../../components/spending/SpendingCard";
import { Button, ChipRow, EmptyState, ListSkeleton, QueryList, Screen, StaleDataNotice } from "../../components/ui";
import TransactionRow from "../../components/wallet/TransactionRow";
import TransactionSheet from "../../components/wallet/TransactionSheet";
import WalletSummary from "../../components/wallet/WalletSummary";
import { spacing } from "../../constants/theme";
import { useSpendingSummary } from "../../hooks/wallet/useSpendingSummary";
import { TRANSACTION_TYPES_BY_FILTER, useTransactions } from "../../hooks/wallet/useTransactions";
import { useWallet } from "../../hooks/wallet/useWallet";
import { formatDayLabel } from "../../utils/dates";

const WalletScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [filter, setFilter] = useState("all");
  const [selectedId, setSelectedId] = useState(null);
  const walletQuery = useWallet();
  const spendingQuery = useSpendingSummary();
  const transactionsQuery = useTransactions(filter);
  const selectedTransaction = transactionsQuery.data?.find(({ id }) => id === selectedId);
  const filterOptions = Object.keys(TRANSACTION_TYPES_BY_FILTER).map((value) => ({
    value,
    label: t(`wallet.filters.${value}`),
  }));

  const emptyStateProps =
    filter === "all"
      ? {
          title: t("wallet.empty.title"),
          message: t("wallet.empty.message"),
          actionTitle: t("wallet.empty.action"),
          onActionPress: () => navigation.navigate("TopUp"),
        }
      : {
          title: t("wallet.emptyFilter.title"),
          actionTitle: t("common.seeAll"),
          onActionPress: () => setFilter("all"),
        };

  const withdrawButton = (
    <Button
      variant="link"
      title={t("payments.withdrawal.title")}
      onPress={() => navigation.navigate("Withdrawal")}
      style={styles.headerButton}
    />
  );

  return (
    <Screen title={t("wallet.title")} headerRight={withdrawButton} updatedAt={walletQuery.dataUpdatedAt}>
      <QueryList
        query={transactionsQuery}
        onRefresh={() => Promise.all([walletQuery.refetch(), spendingQuery.refetch(), transactionsQuery.refetch()])}
        header={
          <View style={styles.header}>
            <WalletSummary walletQuery={walletQuery} />
            {!transactionsQuery.isRefetchError && <StaleDataNotice query={walletQuery} />}
            <SpendingCard spendingQuery={spendingQuery} />
            <ChipRow options={filterOptions} value={filter} onChange={setFilter} />
          </View>
        }
        getGroupTitle={(transaction) => formatDayLabel(transaction.createdAt)}
        renderItem={({ item }) => <TransactionRow transaction={item} onSelect={setSelectedId} />}
        skeleton={<ListSkeleton hasGroupTitle />}
        emptyState={<EmptyState illustration="purse" {...emptyStateProps} />}
      />
      {selectedTransaction && (
        <TransactionSheet transaction={selectedTransaction} onClose={() => setSelectedId(null)} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  headerButton: { marginRight: spacing.sm },
  header: { gap: spacing.lg },
});

export default WalletScreen;
