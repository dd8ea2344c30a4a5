import { useState } from "react";

import QrPaymentSteps from "../../components/payments/QrPaymentSteps";
import QrScanStep from "../../components/payments/QrScanStep";
import { QR_PAYMENT_FLOW } from "../../hooks/payments/paymentFlows";
import { usePaymentFlow } from "../../hooks/payments/usePaymentFlow";

const QrPayScreen = () => {
  const flow = usePaymentFlow(QR_PAYMENT_FLOW);
  const [code, setCode] = useState(null);

  const handlePayable = (scannedCode) => {
    const { isAmountFixed, isTipRequested } = scannedCode.inquiry;
    setCode(scannedCode);
    flow.openStep(isAmountFixed && !isTipRequested ? "review" : "amount");
  };

  return flow.step === "payee" ? (
    <QrScanStep payment={flow.payment} onPayable={handlePayable} />
  ) : (
    <QrPaymentSteps code={code} flow={flow} />
  );
};

export default QrPayScreen;
