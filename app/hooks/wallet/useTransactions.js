import { listTransactions } from "../../api/generated/operations";
import { useOfflineReceipts } from "../payments/useOfflineReceipts";
import { usePagedQuery } from "../usePagedQuery";
import { WALLET_KEY } from "./useWallet";

export const TRANSACTION_TYPES_BY_FILTER = {
  all: undefined,
  topups: ["topup"],
  transfers: ["transfer_in", "transfer_out", "withdrawal"],
  payments: ["payment"],
  refunds: ["refund"],
  tips: ["tip"],
  earnings: ["earning", "commission"],
};

export const useTransactions = (filter) => {
  const query = usePagedQuery({
    queryKey: [...WALLET_KEY, "transactions", filter],
    fetchPage: ({ cursor, signal }) => listTransactions({ type: TRANSACTION_TYPES_BY_FILTER[filter], cursor, signal }),
  });
  useOfflineReceipts(query.data);
  return query;
};
