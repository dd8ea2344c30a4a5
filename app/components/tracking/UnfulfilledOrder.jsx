import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../constants/theme";
import { useOrderAgain } from "../../hooks/orders/useOrderAgain";
import { navigateToDrawer } from "../../navigation/navigationRef";
import { formatCancellationCause, formatOrderStatus, formatServiceName } from "../../utils/orders";
import OrderStops from "../orders/OrderStops";
import RefundNotice from "../orders/RefundNotice";
import { Button, EmptyState, Screen } from "../ui";
import OrderDetailsLink from "./OrderDetailsLink";

const getIllustration = ({ status, cancelCause }) => {
  if (status === "no_driver") return "search";
  return cancelCause?.startsWith("restaurant") ? "store" : "receipt";
};

/** An order that was cancelled or found no driver. */
const UnfulfilledOrder = ({ query }) => {
  const { t } = useTranslation();
  const order = query.data;
  const { title, openBookingForm } = useOrderAgain(order);

  const footer = (
    <>
      <Button title={title} onPress={openBookingForm} />
      <Button variant="link" title={t("tracking.goHome")} onPress={() => navigateToDrawer("Home")} />
    </>
  );

  return (
    <Screen isScrollable title={formatServiceName(order)} updatedAt={query.dataUpdatedAt} footer={footer}>
      <EmptyState
        illustration={getIllustration(order)}
        title={formatOrderStatus(order)}
        message={formatCancellationCause(order)}
        style={styles.state}
      />
      <RefundNotice order={order} />
      <OrderStops order={order} variant="filled" />
      <OrderDetailsLink orderId={order.id} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  state: { paddingVertical: spacing.sm },
});

export default UnfulfilledOrder;
