import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useQrAmountForm } from "../../hooks/payments/useQrAmountForm";
import { formatRupiah } from "../../utils/money";
import { AmountField, DetailRow } from "../ui";
import AmountStep from "./AmountStep";
import { getQrPriceRows } from "./receiptRows";
import ReviewStep from "./ReviewStep";

const TIP_PRESETS = [2_000, 5_000, 10_000];

const describePayee = (t, { payeeType, merchantName, merchantCity }) =>
  payeeType === "user"
    ? { name: merchantName || t("payments.transfer.unnamed"), detail: t("payments.qr.userPayee") }
    : { name: merchantName, detail: merchantCity, illustration: "store" };

/** The amount and review steps for the scanned `code`, which is `{ payload, inquiry }`. */
const QrPaymentSteps = ({ code, flow }) => {
  const { t } = useTranslation();
  const [inquiry, setInquiry] = useState(code.inquiry);
  const payee = describePayee(t, inquiry);
  const form = useQrAmountForm({
    code,
    onPriced: (pricedInquiry) => {
      setInquiry(pricedInquiry);
      flow.openStep("review");
    },
  });

  if (flow.step === "review") {
    return (
      <ReviewStep
        payee={payee}
        total={inquiry.total}
        rows={getQrPriceRows(t, inquiry)}
        actionTitle={t("payments.qr.pay")}
        payment={flow.payment}
        body={{ payload: code.payload, amount: inquiry.amount, tip: inquiry.tip }}
      />
    );
  }

  return (
    <AmountStep
      title={t("wallet.qrPay")}
      payee={payee}
      errorMessage={form.errorMessage}
      isPending={form.isPending}
      onContinue={form.submitAmount}
    >
      {inquiry.isAmountFixed ? (
        <DetailRow isStrong label={t("payments.amount.label")} value={formatRupiah(inquiry.amount)} />
      ) : (
        <AmountField {...form.amountFieldProps} autoFocus onSubmitEditing={form.submitAmount} />
      )}
      {inquiry.isTipRequested && (
        <AmountField {...form.tipFieldProps} label={t("payments.qr.tipLabel")} presets={TIP_PRESETS} />
      )}
    </AmountStep>
  );
};

export default QrPaymentSteps;
