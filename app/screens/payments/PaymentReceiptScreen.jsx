import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { getReceiptSections } from "../../components/payments/receiptRows";
import ReceiptActions from "../../components/receipts/ReceiptActions";
import ShareableView from "../../components/receipts/ShareableView";
import { BlockSkeleton, QueryView, ReceiptCard, Screen } from "../../components/ui";
import { usePaymentReceipt } from "../../hooks/payments/usePaymentReceipt";

const PaymentReceiptScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const receiptQuery = usePaymentReceipt(route.params.transactionId);
  const receiptRef = useRef(null);

  const footer = receiptQuery.data && <ReceiptActions receiptRef={receiptRef} onDone={() => navigation.goBack()} />;

  return (
    <Screen isScrollable isGrouped title={t("payments.receipt.title")} footer={footer} onRefresh={receiptQuery.refetch}>
      <QueryView query={receiptQuery} skeleton={<BlockSkeleton blockHeights={[400]} />}>
        {(receipt) => (
          <ShareableView ref={receiptRef}>
            <ReceiptCard
              status={receipt.status}
              title={t(`payments.results.${receipt.type}.${receipt.status}.title`)}
              message={t(`payments.results.${receipt.type}.${receipt.status}.message`, { defaultValue: "" })}
              timestamp={receipt.createdAt}
              amount={receipt.amount}
              sections={getReceiptSections(t, receipt)}
            />
          </ShareableView>
        )}
      </QueryView>
    </Screen>
  );
};

export default PaymentReceiptScreen;
