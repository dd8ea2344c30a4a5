import { useTranslation } from "react-i18next";

import { formatRupiah } from "../../../utils/money";
import { formatDistance } from "../../../utils/units";
import OrderSection from "../../orders/OrderSection";
import { DetailRow, Text } from "../../ui";

const JobPayment = ({ order }) => {
  const { t } = useTranslation();
  const fareLabel = t("orders.detail.fare", { context: order.kind, distance: formatDistance(order.distanceKm) });

  return (
    <OrderSection title={t("orders.detail.payment")} variant="filled">
      <DetailRow label={fareLabel} value={formatRupiah(order.fare)} />
      <DetailRow label={t("driver.earnings.earning")} value={formatRupiah(order.job.earning)} valueColor="success" />
      {order.paymentMethod === "wallet" && (
        <Text variant="caption" color="textSecondary">
          {t("driver.job.prepaid")}
        </Text>
      )}
    </OrderSection>
  );
};

export default JobPayment;
