import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useExternalApps } from "../../../hooks/driver/useExternalApps";
import { isBeforePickup } from "../../../utils/orders";
import { Avatar, Card, IconButton, ListRow } from "../../ui";

const getContact = (order) => {
  const { courier, customerName } = order;
  if (!courier) return { name: customerName, labelKey: "driver.job.customer" };
  return isBeforePickup(order)
    ? { name: courier.senderName, phone: courier.senderPhone, labelKey: "orders.detail.sender" }
    : { name: courier.recipientName, phone: courier.recipientPhone, labelKey: "orders.detail.recipient" };
};

/** The person whom the driver meets next. Only a parcel's contacts have a phone number. */
const JobContact = ({ order }) => {
  const { t } = useTranslation();
  const { dialPhone } = useExternalApps();
  const { name, phone, labelKey } = getContact(order);

  const callButton = (
    <IconButton variant="tinted" icon="call" label={t("driver.job.call", { name })} onPress={() => dialPhone(phone)} />
  );

  return (
    <Card variant="filled" style={styles.card}>
      <ListRow
        leading={<Avatar name={name} size={44} />}
        title={name}
        subtitle={`${t(labelKey)} · ${t(`driver.paymentMethods.${order.paymentMethod}`)}`}
        trailing={phone ? callButton : null}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});

export default JobContact;
