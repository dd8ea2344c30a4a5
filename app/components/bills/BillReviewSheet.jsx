import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsOffline } from "../../hooks/useIsOffline";
import { useWallet } from "../../hooks/wallet/useWallet";
import { formatRupiah } from "../../utils/money";
import PaymentNotice from "../payments/PaymentNotice";
import PinSheet from "../security/PinSheet";
import { Button, DetailRow, Divider, ModalSheet, Notice } from "../ui";
import { getAccountRows, getBillTitle, getPriceRows } from "./describeBill";

const renderRows = (rows) => (
  <View>
    {rows.map((row) => (
      <DetailRow key={row.label} {...row} />
    ))}
  </View>
);

const BillReviewSheet = ({ checkout: { review, payment, payBill, reset } }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const wallet = useWallet().data;
  const bill = review.data;
  const missingAmount = wallet ? bill.total - wallet.balance : 0;
  // Shown before the PIN is asked for, so that the user does not enter it in vain.
  const balanceError = missingAmount > 0 ? { code: "insufficient_balance", details: { missingAmount } } : null;
  const balanceRows = wallet ? [{ label: t("bills.rows.balance"), value: formatRupiah(wallet.balance) }] : [];

  const footer = (
    <>
      {isOffline ? (
        <Notice tone="warning" icon="cloud-offline-outline" message={t("common.offline")} />
      ) : (
        <PaymentNotice payment={{ ...payment, error: payment.error ?? balanceError }} onNavigate={reset} />
      )}
      <Button
        title={t("bills.review.pay")}
        price={bill.total}
        isDisabled={isOffline || Boolean(balanceError)}
        isLoading={payment.isPending}
        onPress={payBill}
      />
    </>
  );

  return (
    <ModalSheet
      isVisible
      isDismissible={!payment.isPending}
      title={t("bills.review.title")}
      onClose={reset}
      footer={footer}
    >
      {renderRows(getAccountRows(t, bill))}
      <Divider />
      {renderRows([...getPriceRows(t, bill), ...balanceRows])}
      <PinSheet prompt={payment.pinPrompt} summary={`${getBillTitle(t, bill)} · ${formatRupiah(bill.total)}`} />
    </ModalSheet>
  );
};

export default BillReviewSheet;
