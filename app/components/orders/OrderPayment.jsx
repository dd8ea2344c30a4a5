import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { formatRupiah } from "../../utils/money";
import { formatFareLabel } from "../../utils/orders";
import PriceBreakdown from "../checkout/PriceBreakdown";
import { DetailRow } from "../ui";
import OrderSection from "./OrderSection";

const OrderPayment = ({ order }) => {
  const { t } = useTranslation();
  const subtotalRows = order.food ? [{ label: t("orders.detail.subtotal"), amount: order.subtotal }] : [];

  return (
    <OrderSection title={t("orders.detail.payment")}>
      <PriceBreakdown
        rows={[...subtotalRows, { label: formatFareLabel(order), amount: order.fare }]}
        option={order}
        variant="plain"
        style={styles.breakdown}
      />
      <DetailRow label={t("checkout.paymentMethod")} value={t(`checkout.${order.paymentMethod}`)} />
      {order.promoCode && <DetailRow label={t("orders.detail.promo")} value={order.promoCode} />}
      {order.tip > 0 && <DetailRow label={t("orders.detail.tip")} value={formatRupiah(order.tip)} />}
    </OrderSection>
  );
};

const styles = StyleSheet.create({
  breakdown: { padding: 0 },
});

export default OrderPayment;
