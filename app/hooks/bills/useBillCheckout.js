import { useQueryClient } from "@tanstack/react-query";

import { createBillInquiry, createBillPayment, lookUpBillAccount } from "../../api/generated/operations";
import { usePinPayment } from "../security/usePinPayment";
import { useReplaceScreen } from "../useReplaceScreen";
import { useSingleMutation } from "../useSingleMutation";
import { BILL_PRODUCTS_KEY } from "./useBillCatalogue";
import { applyPaymentUpdate } from "./useBillPayments";

const STALE_BILL_ERROR_CODES = [
  "bill_inquiry_expired",
  "bill_inquiry_used",
  "bill_price_changed",
  "bill_product_unavailable",
  "not_found",
];

/** Resolves to what the user reviews: a postpaid account's inquiry, or the chosen product with the holder's name. */
const fetchBill = async ({ account, product, monthCount }) => {
  const { provider, customerNumber, secondaryId } = account;
  const body = { providerCode: provider.code, customerNumber, secondaryId };
  if (!provider.isPrepaid) {
    const inquiry = await createBillInquiry({ body: { ...body, monthCount } });
    return { ...inquiry, inquiryId: inquiry.id };
  }
  const details = provider.hasNameLookup ? await lookUpBillAccount({ body }) : {};
  const { code: productCode, name: productName, amount, adminFee, price: total } = product;
  return { ...account, details, productCode, productName, amount, adminFee, total };
};

/** `review.mutate` fetches the bill into `review.data`, and `payBill` asks for the PIN and pays it. */
export const useBillCheckout = () => {
  const queryClient = useQueryClient();
  const replaceScreen = useReplaceScreen();
  const review = useSingleMutation({ mutationFn: fetchBill });

  const payment = usePinPayment({
    scope: "bill",
    mutationFn: (body, idempotencyKey) => createBillPayment({ body, idempotencyKey }),
    onSuccess: (createdPayment) => {
      applyPaymentUpdate(queryClient, createdPayment);
      review.reset();
      replaceScreen("BillReceipt", { paymentId: createdPayment.id });
    },
    onError: (error) => {
      if (!STALE_BILL_ERROR_CODES.includes(error.code)) return;
      review.reset();
      queryClient.invalidateQueries({ queryKey: BILL_PRODUCTS_KEY });
    },
  });

  const payBill = () => {
    const { provider, customerNumber, secondaryId, productCode, inquiryId, total } = review.data;
    payment.startPayment({
      category: provider.category,
      customerNumber,
      secondaryId,
      productCode,
      inquiryId,
      expectedTotal: total,
    });
  };

  const resetCheckout = () => {
    review.reset();
    payment.clearError();
  };

  return { review, payment, payBill, resetCheckout };
};
