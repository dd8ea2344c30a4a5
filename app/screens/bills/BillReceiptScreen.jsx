import { useRef } from "react";
import { useTranslation } from "react-i18next";

import BillReceipt from "../../components/bills/BillReceipt";
import SaveBillPrompt from "../../components/bills/SaveBillPrompt";
import ReceiptActions from "../../components/receipts/ReceiptActions";
import ShareableView from "../../components/receipts/ShareableView";
import { BlockSkeleton, Button, CopyButton, Notice, QueryView, Screen } from "../../components/ui";
import { useBillPayment } from "../../hooks/bills/useBillPayments";

const BillReceiptScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const receiptRef = useRef(null);
  const { query, isPolling, restartPolling } = useBillPayment(route.params.paymentId);

  const pendingNotice = isPolling ? (
    <Notice icon="sync" message={t("bills.receipt.waiting")} />
  ) : (
    <Notice
      tone="warning"
      message={t("bills.receipt.stillPending")}
      actionTitle={t("bills.receipt.checkAgain")}
      onActionPress={restartPolling}
    />
  );

  return (
    <Screen
      isScrollable
      isGrouped
      title={t("bills.receipt.title")}
      onRefresh={query.refetch}
      footer={query.data && <ReceiptActions receiptRef={receiptRef} onDone={() => navigation.goBack()} />}
    >
      <QueryView query={query} skeleton={<BlockSkeleton blockHeights={[520]} />}>
        {(payment) => (
          <>
            {payment.status === "pending" && pendingNotice}
            <ShareableView ref={receiptRef}>
              <BillReceipt payment={payment} />
            </ShareableView>
            {payment.status === "success" && <SaveBillPrompt payment={payment} />}
            {payment.status === "refunded" && (
              <Button
                variant="small"
                icon="refresh"
                title={t("common.retry")}
                onPress={() => navigation.replace("BillForm", { category: payment.category, account: payment })}
              />
            )}
            <CopyButton variant="link" text={payment.reference} title={t("bills.receipt.copyReference")} />
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default BillReceiptScreen;
