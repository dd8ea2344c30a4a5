import { applyPaymentUpdate } from "./useBillPayments";

export default {
  "bill:update": (payment, { queryClient }) => applyPaymentUpdate(queryClient, payment),
};
