import { useIsOffline } from "../../hooks/useIsOffline";
import { useWallet } from "../../hooks/wallet/useWallet";
import { Button } from "../ui";
import PaymentNotice from "./PaymentNotice";

/** The button of a review, under the notice of `payment`. A balance below `total` is reported before the PIN is asked. */
const PayButton = ({ title, total, payment, onPress, onNavigate }) => {
  const isOffline = useIsOffline();
  const balance = useWallet().data?.balance;
  // The payment's own debit can arrive on the socket before its response.
  const balanceError =
    balance < total && !payment.isPending
      ? { code: "insufficient_balance", details: { missingAmount: total - balance } }
      : null;

  return (
    <>
      <PaymentNotice payment={{ ...payment, error: payment.error ?? balanceError }} onNavigate={onNavigate} />
      <Button
        title={title}
        price={total}
        isLoading={payment.isPending}
        isDisabled={isOffline || balanceError !== null}
        onPress={onPress}
      />
    </>
  );
};

export default PayButton;
