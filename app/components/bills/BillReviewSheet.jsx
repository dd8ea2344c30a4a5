import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsOffline } from "../../hooks/useIsOffline";
import { useWallet } from "../../hooks/wallet/useWallet";
import { formatRupiah } from "../../utils/money";
import PayButton from "../payments/PayButton";
import { PinSheetContent } from "../security/PinSheet";
import { DetailRow, Divider, ModalSheet, Notice } from "../ui";
import FrozenNotice from "../wallet/FrozenNotice";
import { getAccountRows, getBillTitle, getPriceRows } from "./describeBill";

const renderRows = (rows) => (
  <View>
    {rows.map((row) => (
      <DetailRow key={row.label} {...row} />
    ))}
  </View>
);

const BillSummary = ({ bill }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const walletQuery = useWallet();
  const wallet = walletQuery.data;
  const totalRow = { label: t("payments.review.total"), value: formatRupiah(bill.total), isStrong: true };
  const balanceRows = wallet ? [{ label: t("payments.review.balance"), value: formatRupiah(wallet.balance) }] : [];

  return (
    <>
      {isOffline && <Notice tone="warning" icon="cloud-offline-outline" message={t("common.offline")} />}
      <FrozenNotice walletQuery={walletQuery} />
      {renderRows(getAccountRows(t, bill))}
      <Divider />
      {renderRows([...getPriceRows(t, bill), totalRow, ...balanceRows])}
    </>
  );
};

/** The review and the PIN share one sheet, because iOS can leave a modal open when it closes with a nested one. */
const BillReviewSheet = ({ checkout: { review, payment, payBill, resetCheckout } }) => {
  const { t } = useTranslation();
  const bill = review.data;
  const { pinPrompt } = payment;

  if (pinPrompt.isOpen) {
    return (
      <ModalSheet isVisible isDismissible={!payment.isPending} onClose={pinPrompt.closePrompt}>
        <PinSheetContent
          prompt={pinPrompt}
          summary={t("bills.review.summary", { total: bill.total, name: getBillTitle(t, bill) })}
        />
      </ModalSheet>
    );
  }

  const footer = (
    <PayButton
      title={t("bills.review.pay")}
      total={bill.total}
      payment={payment}
      onPress={payBill}
      onNavigate={resetCheckout}
    />
  );

  return (
    <ModalSheet
      isVisible
      isDismissible={!payment.isPending}
      title={t("bills.review.title")}
      onClose={resetCheckout}
      footer={footer}
    >
      <BillSummary bill={bill} />
    </ModalSheet>
  );
};

export default BillReviewSheet;
