import { useTranslation } from "react-i18next";

import { radii } from "../../constants/theme";
import { useDropoffChange } from "../../hooks/tracking/useDropoffChange";
import { useIsOffline } from "../../hooks/useIsOffline";
import { formatRupiah } from "../../utils/money";
import { formatDistance, formatDuration } from "../../utils/units";
import QuoteErrorNotice from "../checkout/QuoteErrorNotice";
import PaymentNotice from "../payments/PaymentNotice";
import { Button, Card, DetailRow, ListRow, ModalSheet, Notice, Skeleton, Text } from "../ui";

const TOTALS_HEIGHT = 101;

const QuoteTotals = ({ option }) => {
  const { t } = useTranslation();
  return (
    <Card variant="filled">
      <DetailRow label={t("tracking.dropoff.previousTotal")} value={formatRupiah(option.previousTotal)} />
      <DetailRow isStrong label={t("tracking.dropoff.newTotal")} value={formatRupiah(option.total)} />
    </Card>
  );
};

const ChangeDropoffButton = ({ order }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { dropoff, quoteQuery, option, payment, chooseDropoff, confirmChange, dismissChange } = useDropoffChange(order);

  const footer = (
    <>
      <PaymentNotice payment={payment} onNavigate={dismissChange} />
      <Button
        title={t("tracking.dropoff.confirm")}
        price={option?.total}
        isDisabled={!option || isOffline}
        isLoading={payment.isPending}
        onPress={confirmChange}
      />
    </>
  );

  return (
    <>
      <Button
        variant="small"
        icon="location-outline"
        title={t("tracking.dropoff.action")}
        isDisabled={isOffline}
        onPress={chooseDropoff}
      />
      <ModalSheet
        isVisible={dropoff !== null}
        title={t("tracking.dropoff.title")}
        onClose={dismissChange}
        footer={footer}
      >
        <ListRow
          icon="location"
          title={dropoff?.text}
          subtitle={option && `${formatDistance(option.distanceKm)} · ${formatDuration(option.durationSeconds)}`}
        />
        <QuoteErrorNotice query={quoteQuery} onChangeAddress={chooseDropoff} />
        {option && <QuoteTotals option={option} />}
        {!option && !quoteQuery.error && <Skeleton height={TOTALS_HEIGHT} radius={radii.xl} />}
        {option?.hasToll && <Notice message={t("tracking.dropoff.toll")} />}
        <Text variant="caption" color="textSecondary">
          {t("tracking.dropoff.once")}
        </Text>
      </ModalSheet>
    </>
  );
};

export default ChangeDropoffButton;
