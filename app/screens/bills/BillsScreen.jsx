import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import BillPaymentRow from "../../components/bills/BillPaymentRow";
import CategoryTiles from "../../components/bills/CategoryTiles";
import SavedBillRow from "../../components/bills/SavedBillRow";
import SavedBillSheet from "../../components/bills/SavedBillSheet";
import { ListRow, ListSkeleton, QueryView, Screen, SectionHeader } from "../../components/ui";
import { useRecentBillPayments } from "../../hooks/bills/useBillPayments";
import { useSavedBills } from "../../hooks/bills/useSavedBills";

const BillsScreen = () => {
  const { t } = useTranslation();
  const savedBillsQuery = useSavedBills();
  const paymentsQuery = useRecentBillPayments();
  const [editedBill, setEditedBill] = useState(null);

  const renderSavedBills = (savedBills) =>
    savedBills.length === 0 ? (
      <ListRow illustration="receipt" title={t("bills.saved.empty")} subtitle={t("bills.saved.emptyMessage")} />
    ) : (
      savedBills.map((bill) => <SavedBillRow key={bill.id} savedBill={bill} onEditPress={() => setEditedBill(bill)} />)
    );

  return (
    <Screen
      isScrollable
      title={t("bills.title")}
      onRefresh={() => Promise.all([savedBillsQuery.refetch(), paymentsQuery.refetch()])}
    >
      <CategoryTiles />
      <View>
        <SectionHeader title={t("bills.saved.title")} />
        <QueryView query={savedBillsQuery} skeleton={<ListSkeleton rowCount={1} />}>
          {renderSavedBills}
        </QueryView>
      </View>
      {paymentsQuery.data?.length > 0 && (
        <View>
          <SectionHeader title={t("bills.recentPayments")} />
          {paymentsQuery.data.map((payment) => (
            <BillPaymentRow key={payment.id} payment={payment} />
          ))}
        </View>
      )}
      {editedBill && <SavedBillSheet account={editedBill} onClose={() => setEditedBill(null)} />}
    </Screen>
  );
};

export default BillsScreen;
