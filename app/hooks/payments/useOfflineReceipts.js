import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { getBillPaymentQuery } from "../bills/useBillPayments";
import { useIsOffline } from "../useIsOffline";
import { getReceiptKey, getReceiptQuery } from "./usePaymentReceipt";

// The stored cache drops a query after 7 days, so a receipt that is still listed is renewed before then.
const RENEWAL_AGE_MS = 24 * 60 * 60 * 1000;

const prefetchReceipt = (queryClient, query) => {
  const { data, dataUpdatedAt } = queryClient.getQueryState(query.queryKey) ?? {};
  const isCurrent = data && data.status !== "pending" && Date.now() - dataUpdatedAt < RENEWAL_AGE_MS;
  if (!isCurrent) queryClient.prefetchQuery(query);
};

const cacheReceipt = (queryClient, transaction) => {
  const { id, source, refId } = transaction;
  // A transfer's receipt has no fields beyond those of its history row.
  if (source === "transfer") queryClient.setQueryData(getReceiptKey(id), transaction);
  if (source === "bill") prefetchReceipt(queryClient, getBillPaymentQuery(refId));
  if (source === "qr_payment" || source === "withdrawal") prefetchReceipt(queryClient, getReceiptQuery(id));
};

/** Caches the receipts of the listed `transactions`, so that each of them opens offline. */
export const useOfflineReceipts = (transactions) => {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!isOffline) transactions?.forEach((transaction) => cacheReceipt(queryClient, transaction));
  }, [isOffline, queryClient, transactions]);
};
