import { useTranslation } from "react-i18next";

import { useErrorMessage } from "../../hooks/useErrorMessage";
import PaymentNotice from "../payments/PaymentNotice";
import { Button, Notice } from "../ui";

/** `feedback` is the result of useFeedback. */
const FeedbackActions = ({ order, feedback, onClose }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { ratingError, tipAmount } = feedback;

  return (
    <>
      {ratingError && <Notice tone="error" message={getErrorMessage(ratingError)} />}
      <PaymentNotice payment={feedback.tipPayment} />
      {order.canRate || order.canTip ? (
        <>
          <Button
            title={t(tipAmount ? "tracking.feedback.submitWithTip" : "tracking.feedback.submit")}
            price={tipAmount}
            isDisabled={!feedback.canSubmit}
            isLoading={feedback.isPending}
            onPress={feedback.submitFeedback}
          />
          <Button variant="link" title={t("tracking.feedback.skip")} onPress={onClose} />
        </>
      ) : (
        <Button title={t("common.done")} onPress={onClose} />
      )}
    </>
  );
};

export default FeedbackActions;
