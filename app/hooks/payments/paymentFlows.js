import { createQrPayment, createTransfer, createWithdrawal } from "../../api/generated/operations";

/** The arguments of usePaymentFlow. */
export const TRANSFER_FLOW = { scope: "transfer", operation: createTransfer, allowsBiometrics: true };
export const QR_PAYMENT_FLOW = { scope: "qrPayment", operation: createQrPayment, allowsBiometrics: true };
export const WITHDRAWAL_FLOW = { scope: "withdrawal", operation: createWithdrawal, allowsBiometrics: false };
