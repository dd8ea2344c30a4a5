import { useTranslation } from "react-i18next";

import PaymentNotice from "../payments/PaymentNotice";
import { Button, ErrorNotice } from "../ui";

/** `feedback` is the result of useFeedback. */
const FeedbackActions = ({ order, feedback, onClose }) => {
  const { t } = useTranslation();
  const { ratingError, tipAmount } = feedback;

  return (
    <>
      <ErrorNotice error={ratingError} />
      <PaymentNotice payment={feedback.tipPayment} />
      {order.canRate || order.canTip ? (
        <Button
          title={t(tipAmount ? "tracking.feedback.submitWithTip" : "tracking.feedback.submit")}
          price={tipAmount}
          isDisabled={!feedback.canSubmit}
          isLoading={feedback.isPending}
          onPress={feedback.submitFeedback}
        />
      ) : (
        <Button title={t("common.done")} onPress={onClose} />
      )}
    </>
  );
};

export default FeedbackActions;
