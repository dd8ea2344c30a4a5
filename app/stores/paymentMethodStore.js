import { createUserStore } from "./createUserStore";

/** The payment method that the user chose last, which the next checkout starts with. */
export const usePaymentMethodStore = createUserStore(() => ({ paymentMethod: "wallet" }), { name: "paymentMethod" });
