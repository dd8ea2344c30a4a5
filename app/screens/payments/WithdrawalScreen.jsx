import { useState } from "react";
import { useTranslation } from "react-i18next";

import AmountStep from "../../components/payments/AmountStep";
import BankAccountStep from "../../components/payments/BankAccountStep";
import ReviewStep from "../../components/payments/ReviewStep";
import { AmountField, Notice } from "../../components/ui";
import { WITHDRAWAL_FLOW } from "../../hooks/payments/paymentFlows";
import { useAmountInput } from "../../hooks/payments/useAmountInput";
import { useBankAccountForm } from "../../hooks/payments/useBankAccountForm";
import { usePaymentFlow } from "../../hooks/payments/usePaymentFlow";
import { useTransferLimits } from "../../hooks/payments/useTransferLimits";
import { useWallet } from "../../hooks/wallet/useWallet";

const ROUND_AMOUNTS = [50_000, 100_000];

/** The last preset is the most that the user can withdraw now. */
const getPresets = (wallet, limits) => {
  if (!wallet || !limits) return [];
  const maxAmount = Math.min(wallet.balance, limits.maxAmount, limits.remainingAmount);
  return maxAmount < limits.minAmount ? [] : [...ROUND_AMOUNTS.filter((amount) => amount < maxAmount), maxAmount];
};

const WithdrawalScreen = () => {
  const { t } = useTranslation();
  const { step, openStep, payment } = usePaymentFlow(WITHDRAWAL_FLOW);
  const limits = useTransferLimits();
  const wallet = useWallet().data;
  const { amount, validateAmount, fieldProps } = useAmountInput(limits);
  const [account, setAccount] = useState(null);
  const accountForm = useBankAccountForm({
    onFound: (foundAccount) => {
      setAccount(foundAccount);
      openStep("amount");
    },
  });

  if (step === "payee") return <BankAccountStep form={accountForm} payment={payment} />;

  const { bank, accountNumber, holderName, isOwnName } = account;
  const payee = {
    name: holderName,
    detail: `${t(`wallet.variants.${bank}`)} · ${accountNumber}`,
    illustration: "bank",
  };

  if (step === "review") {
    return (
      <ReviewStep
        payee={payee}
        total={amount}
        rows={[{ label: t("payments.receipt.fee"), value: t("payments.review.free"), valueColor: "success" }]}
        actionTitle={t("payments.withdrawal.submit")}
        payment={payment}
        body={{ bank, accountNumber, holderName, amount }}
      >
        {!isOwnName && <Notice tone="warning" message={t("payments.withdrawal.otherHolder")} />}
      </ReviewStep>
    );
  }

  const openReview = () => validateAmount() && openStep("review");

  return (
    <AmountStep title={t("payments.withdrawal.title")} payee={payee} onContinue={openReview}>
      <AmountField {...fieldProps} presets={getPresets(wallet, limits)} autoFocus onSubmitEditing={openReview} />
    </AmountStep>
  );
};

export default WithdrawalScreen;
