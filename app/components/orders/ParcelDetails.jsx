import { useTranslation } from "react-i18next";

import { formatPhoneNumber } from "../../utils/phone";
import { formatDecimal } from "../../utils/units";
import { DetailRow } from "../ui";
import OrderSection from "./OrderSection";

const formatContact = (name, phone) => (phone ? `${name}\n${formatPhoneNumber(phone)}` : name);

const ParcelDetails = ({ order: { courier }, variant }) => {
  const { t } = useTranslation();
  const sizeName = t(`courier.sizes.${courier.size}.name`);

  return (
    <OrderSection title={t("orders.detail.parcel")} variant={variant}>
      <DetailRow label={t("orders.detail.sender")} value={formatContact(courier.senderName, courier.senderPhone)} />
      <DetailRow
        label={t("orders.detail.recipient")}
        value={formatContact(courier.recipientName, courier.recipientPhone)}
      />
      <DetailRow label={t("orders.detail.size")} value={`${sizeName} · ${formatDecimal(courier.weightKg)} kg`} />
      {courier.note ? <DetailRow label={t("orders.detail.note")} value={courier.note} /> : null}
    </OrderSection>
  );
};

export default ParcelDetails;
