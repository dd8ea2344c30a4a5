import { useQuery } from "@tanstack/react-query";

import { getPaymentReceipt } from "../../api/generated/operations";
import { WALLET_KEY } from "../wallet/useWallet";

const POLLING_INTERVAL_MS = 5000;

export const getReceiptKey = (transactionId) => [...WALLET_KEY, "receipts", transactionId];

export const usePaymentReceipt = (transactionId) =>
  useQuery({
    queryKey: getReceiptKey(transactionId),
    queryFn: ({ signal }) => getPaymentReceipt({ transactionId, signal }),
    refetchInterval: ({ state }) => (state.data?.status === "pending" ? POLLING_INTERVAL_MS : false),
  });
