import { useState } from "react";
import { useTranslation } from "react-i18next";

import AmountStep from "../../components/payments/AmountStep";
import RecipientStep from "../../components/payments/RecipientStep";
import ReviewStep from "../../components/payments/ReviewStep";
import { AmountField, TextField } from "../../components/ui";
import { TRANSFER_FLOW } from "../../hooks/payments/paymentFlows";
import { useAmountInput } from "../../hooks/payments/useAmountInput";
import { usePaymentFlow } from "../../hooks/payments/usePaymentFlow";
import { useRecipientForm } from "../../hooks/payments/useRecipientForm";
import { useTransferLimits } from "../../hooks/payments/useTransferLimits";
import { formatPhoneNumber } from "../../utils/phone";

const PRESET_AMOUNTS = [20_000, 50_000, 100_000];
const MAX_NOTE_LENGTH = 200;

const TransferScreen = ({ route }) => {
  const { t } = useTranslation();
  const { step, openStep, payment } = usePaymentFlow(TRANSFER_FLOW);
  const { amount, validateAmount, fieldProps } = useAmountInput(useTransferLimits());
  const [recipient, setRecipient] = useState(null);
  const [note, setNote] = useState("");

  const selectRecipient = (selectedRecipient) => {
    setRecipient(selectedRecipient);
    openStep("amount");
  };
  const recipientForm = useRecipientForm({ initialPhone: route.params?.phone, onFound: selectRecipient });

  if (step === "payee") return <RecipientStep form={recipientForm} payment={payment} onSelect={selectRecipient} />;

  const payee = {
    name: recipient.maskedName || t("payments.transfer.unnamed"),
    detail: formatPhoneNumber(recipient.phone),
  };

  if (step === "review") {
    return (
      <ReviewStep
        payee={payee}
        total={amount}
        rows={[
          { label: t("payments.receipt.note"), value: note.trim() },
          { label: t("payments.receipt.fee"), value: t("payments.review.free"), valueColor: "success" },
        ]}
        actionTitle={t("payments.transfer.send")}
        payment={payment}
        body={{ recipientPhone: recipient.phone, amount, note }}
      />
    );
  }

  const openReview = () => validateAmount() && openStep("review");

  return (
    <AmountStep title={t("wallet.transfer")} payee={payee} onContinue={openReview}>
      <AmountField {...fieldProps} presets={PRESET_AMOUNTS} autoFocus onSubmitEditing={openReview} />
      <TextField
        label={t("payments.transfer.note")}
        placeholder={t("payments.transfer.notePlaceholder")}
        value={note}
        maxLength={MAX_NOTE_LENGTH}
        enterKeyHint="done"
        onChangeText={setNote}
        onSubmitEditing={openReview}
      />
    </AmountStep>
  );
};

export default TransferScreen;
