import { useIsOffline } from "../../hooks/useIsOffline";
import { useWallet } from "../../hooks/wallet/useWallet";
import { Button } from "../ui";
import PaymentNotice from "./PaymentNotice";

const getWalletError = ({ balance, payoutsBlockedForSeconds }, total) => {
  if (payoutsBlockedForSeconds)
    return { code: "payouts_blocked", details: { remainingSeconds: payoutsBlockedForSeconds } };
  return balance < total ? { code: "insufficient_balance", details: { missingAmount: total - balance } } : null;
};

/** A review's button, under the notice of `payment`. A payout block or a low balance is reported before the PIN. */
const PayButton = ({ title, total, payment, onPress, onNavigate }) => {
  const isOffline = useIsOffline();
  const wallet = useWallet().data;
  // The payment's own debit can arrive on the socket before its response.
  const walletError = wallet && !payment.isPending ? getWalletError(wallet, total) : null;

  return (
    <>
      <PaymentNotice payment={{ ...payment, error: payment.error ?? walletError }} onNavigate={onNavigate} />
      <Button
        title={title}
        price={total}
        isLoading={payment.isPending}
        isDisabled={isOffline || walletError !== null}
        onPress={onPress}
      />
    </>
  );
};

export default PayButton;
