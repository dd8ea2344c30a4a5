import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatDateTime } from "../../../utils/dates";
import { formatRupiah, formatSignedRupiah } from "../../../utils/money";
import { formatFareLabel } from "../../../utils/orders";
import OrderStops from "../../orders/OrderStops";
import { Card, DetailRow, Divider, ModalSheet, Text } from "../../ui";
import WalletChangeRows from "./WalletChangeRows";

const JobEarningSheet = ({ job, onClose }) => {
  const { t } = useTranslation();
  const title = `${t(`driver.services.${job.kind}`)} · ${t(`driver.paymentMethods.${job.paymentMethod}`)}`;

  return (
    <ModalSheet isVisible title={title} onClose={onClose}>
      <Text color="textSecondary">{formatDateTime(job.createdAt)}</Text>
      <OrderStops variant="filled" order={{ pickup: { text: job.pickupText }, dropoff: { text: job.dropoffText } }} />
      <View>
        <DetailRow label={formatFareLabel(job)} value={formatRupiah(job.fare)} />
        <DetailRow label={t("driver.earnings.commission")} value={formatSignedRupiah(-job.commission)} />
        {job.tip > 0 && <DetailRow label={t("orders.detail.tip")} value={formatRupiah(job.tip)} />}
        <Divider />
        <DetailRow isStrong label={t("driver.earnings.earning")} value={formatRupiah(job.total)} />
        <WalletChangeRows cashKept={job.cashKept} walletChange={job.walletChange} />
      </View>
      {job.paymentMethod === "cash" && (
        <Card variant="filled">
          <DetailRow label={t("driver.earnings.cashCollected")} value={formatRupiah(job.cashCollected)} />
          {job.cashAdvanced > 0 && (
            <DetailRow label={t("driver.earnings.cashAdvanced")} value={formatRupiah(job.cashAdvanced)} />
          )}
        </Card>
      )}
      {job.discount > 0 && (
        <Text variant="caption" color="textSecondary">
          {t("driver.earnings.discountNote", { discount: job.discount })}
        </Text>
      )}
    </ModalSheet>
  );
};

export default JobEarningSheet;
