import { getPaymentReceipt } from "../../api/generated/operations";
import { usePolledPayment } from "../wallet/usePolledPayment";
import { WALLET_KEY } from "../wallet/useWallet";

export const getReceiptKey = (transactionId) => [...WALLET_KEY, "receipts", transactionId];

export const getReceiptQuery = (transactionId) => ({
  queryKey: getReceiptKey(transactionId),
  queryFn: ({ signal }) => getPaymentReceipt({ transactionId, signal }),
});

export const usePaymentReceipt = (transactionId) => usePolledPayment(getReceiptQuery(transactionId)).query;
