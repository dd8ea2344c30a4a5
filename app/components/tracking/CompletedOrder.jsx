import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../constants/theme";
import { useFeedback } from "../../hooks/tracking/useFeedback";
import { showToast } from "../../stores/toastStore";
import { triggerHaptic } from "../../utils/haptics";
import { formatOrderStatus, formatServiceName, getFirstName } from "../../utils/orders";
import { formatDistance } from "../../utils/units";
import ReportProblemLink from "../help/ReportProblemLink";
import OrderStops from "../orders/OrderStops";
import OrderTimeline from "../orders/OrderTimeline";
import { Button, Divider, Notice, ReceiptCard, Screen } from "../ui";
import FeedbackActions from "./FeedbackActions";
import OrderDetailsLink from "./OrderDetailsLink";
import RatingStars from "./RatingStars";
import TipPicker from "./TipPicker";

const CompletedOrder = ({ query }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const order = query.data;
  const driver = getFirstName(order.driver.name);

  const handleSubmitted = () => {
    triggerHaptic("success");
    showToast({ tone: "success", message: t("tracking.feedback.thanks") });
    if (navigation.isFocused()) navigation.goBack();
  };
  const feedback = useFeedback(order, { onSubmitted: handleSubmitted });
  const closeScreen = () => navigation.goBack();
  const skipButton = (
    <Button variant="link" title={t("tracking.feedback.skip")} onPress={closeScreen} style={styles.skipButton} />
  );

  return (
    <Screen
      isScrollable
      isGrouped
      title={formatServiceName(order)}
      headerRight={(order.canRate || order.canTip) && skipButton}
      updatedAt={query.dataUpdatedAt}
      footer={<FeedbackActions order={order} feedback={feedback} onClose={closeScreen} />}
    >
      <ReceiptCard
        status="success"
        title={formatOrderStatus(order)}
        timestamp={order.timeline.at(-1).createdAt}
        amount={order.total}
        message={`${t(`tracking.paidWith.${order.paymentMethod}`)} · ${formatDistance(order.distanceKm)}`}
      >
        {(order.canRate || order.rating !== null) && (
          <>
            <Divider />
            <RatingStars
              title={t(order.canRate ? "tracking.feedback.question" : "tracking.feedback.given", { driver })}
              value={order.rating ?? feedback.rating}
              onChange={order.canRate ? feedback.setRating : undefined}
            />
          </>
        )}
        {order.canTip && <TipPicker tip={feedback.tip} presets={order.tipOptions.presets} driverName={driver} />}
        {order.tip > 0 && <Notice tone="success" message={t("tracking.feedback.tipGiven", { tip: order.tip })} />}
      </ReceiptCard>
      <OrderStops order={order} />
      <OrderTimeline order={order} />
      <OrderDetailsLink orderId={order.id} />
      <ReportProblemLink orderId={order.id} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  skipButton: { marginRight: spacing.sm },
});

export default CompletedOrder;
