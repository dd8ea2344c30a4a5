import { useQuery } from "@tanstack/react-query";

import { getBillPayment, listBillPayments } from "../../api/generated/operations";
import { usePolledPayment } from "../wallet/usePolledPayment";

const RECENT_PAYMENT_COUNT = 5;
const RECENT_PAYMENTS_KEY = ["bills", "recentPayments"];

const getPaymentKey = (paymentId) => ["bills", "payments", paymentId];

/** Lets the receipt open at once and offline. A settled payment is final, so a late pending copy is ignored. */
const cacheReceipt = (queryClient, payment) =>
  queryClient.setQueryData(getPaymentKey(payment.id), (cached) =>
    cached && payment.status === "pending" ? undefined : payment,
  );

export const applyPaymentUpdate = (queryClient, payment) => {
  cacheReceipt(queryClient, payment);
  queryClient.invalidateQueries({ queryKey: RECENT_PAYMENTS_KEY });
};

export const getBillPaymentQuery = (paymentId) => ({
  queryKey: getPaymentKey(paymentId),
  queryFn: async ({ client, queryKey, signal }) => {
    const payment = await getBillPayment({ paymentId, signal });
    // The socket can deliver the result while a poll that started earlier is in flight.
    return payment.status === "pending" ? (client.getQueryData(queryKey) ?? payment) : payment;
  },
});

export const useBillPayment = (paymentId) => usePolledPayment(getBillPaymentQuery(paymentId));

/** Reads the receipt that the wallet's history prefetches, and refetches it only while it is pending. */
export const useIsBillPending = (paymentId) => {
  const { data } = useQuery({
    ...getBillPaymentQuery(paymentId),
    enabled: ({ state }) => state.data?.status === "pending",
  });
  return data?.status === "pending";
};

export const useRecentBillPayments = () =>
  useQuery({
    queryKey: RECENT_PAYMENTS_KEY,
    queryFn: async ({ client, signal }) => {
      const { items } = await listBillPayments({ limit: RECENT_PAYMENT_COUNT, signal });
      items.forEach((payment) => cacheReceipt(client, payment));
      return items;
    },
  });
