import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { BILL_CATEGORIES } from "../../constants/billCategories";
import { useBillCheckout } from "../../hooks/bills/useBillCheckout";
import { useBillForm } from "../../hooks/bills/useBillForm";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useIsOffline } from "../../hooks/useIsOffline";
import PaymentNotice from "../payments/PaymentNotice";
import { Button, EmptyState, Notice, Screen } from "../ui";
import BillFields from "./BillFields";
import BillReviewSheet from "./BillReviewSheet";
import { getCategoryName } from "./describeBill";
import ProductGrid from "./ProductGrid";

const NUMBER_ERROR_CODES = ["customer_number_unknown", "invalid_customer_number", "invalid_phone_number"];

const BillForm = ({ category, providers, initialAccount }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const numberInputRef = useRef(null);
  const form = useBillForm(providers, initialAccount);
  const checkout = useBillCheckout();
  const { review, payment } = checkout;
  const isPostpaid = form.provider?.isPrepaid === false;
  const isNumberRefused = NUMBER_ERROR_CODES.includes(review.error?.code);

  // Focusing scrolls the field and its error into view, above a long product list.
  const focusNumberInput = () => numberInputRef.current?.focus();

  const reviewBill = (product) => {
    const account = form.validateAccount();
    if (!account) {
      focusNumberInput();
      return;
    }
    Keyboard.dismiss();
    payment.clearError();
    review.mutate(
      { account, product, monthCount: form.fields.monthCount },
      { onError: (error) => NUMBER_ERROR_CODES.includes(error.code) && focusNumberInput() },
    );
  };

  const checkPostpaidBill = () => {
    if (isPostpaid && !isOffline) reviewBill();
  };

  const checkInitialAccount = useEffectEvent(() => {
    // A month count is the user's choice, so that form waits for it.
    if (initialAccount && !initialAccount.provider.maxMonthCount) checkPostpaidBill();
  });
  useEffect(() => {
    checkInitialAccount();
  }, []);

  const handleChange = (changes) => {
    checkout.resetCheckout();
    form.updateFields(changes);
  };

  const checkButton = (
    <Button
      title={t("bills.form.checkBill")}
      isDisabled={isOffline}
      isLoading={review.isPending}
      onPress={checkPostpaidBill}
    />
  );

  return (
    <Screen isScrollable title={getCategoryName(t, category)} footer={isPostpaid && checkButton}>
      <BillFields
        form={form}
        providers={providers}
        lookupError={isNumberRefused ? getErrorMessage(review.error) : undefined}
        numberInputRef={numberInputRef}
        onChange={handleChange}
        onSubmit={checkPostpaidBill}
      />
      {review.error && !isNumberRefused && (
        <Notice
          tone={review.error.code === "bill_already_paid" ? "success" : "error"}
          message={getErrorMessage(review.error)}
        />
      )}
      {review.data ? <BillReviewSheet checkout={checkout} /> : <PaymentNotice payment={payment} />}
      {form.provider?.isPrepaid && (
        <ProductGrid
          provider={form.provider}
          loadingProductCode={review.isPending ? review.variables.product?.code : null}
          isDisabled={isOffline}
          onSelect={reviewBill}
        />
      )}
      {!form.provider && (
        <EmptyState
          illustration={BILL_CATEGORIES[category].illustration}
          tone={BILL_CATEGORIES[category].tone}
          title={t("bills.form.enterPhone")}
        />
      )}
    </Screen>
  );
};

export default BillForm;
