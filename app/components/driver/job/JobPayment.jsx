import { useTranslation } from "react-i18next";

import { formatRupiah } from "../../../utils/money";
import { formatFareLabel } from "../../../utils/orders";
import OrderSection from "../../orders/OrderSection";
import { DetailRow, Text } from "../../ui";

const JobPayment = ({ order }) => {
  const { t } = useTranslation();

  return (
    <OrderSection title={t("orders.detail.payment")} variant="filled">
      <DetailRow label={formatFareLabel(order)} value={formatRupiah(order.fare)} />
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
