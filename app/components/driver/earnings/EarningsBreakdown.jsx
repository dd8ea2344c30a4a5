import { useTranslation } from "react-i18next";

import { formatRupiah } from "../../../utils/money";
import OrderSection from "../../orders/OrderSection";
import { DetailRow } from "../../ui";
import WalletChangeRows from "./WalletChangeRows";

const EarningsBreakdown = ({ totals }) => {
  const { t } = useTranslation();

  return (
    <OrderSection title={t("driver.earnings.breakdown")} variant="outlined">
      <DetailRow label={t("driver.earnings.afterCommission")} value={formatRupiah(totals.earning)} />
      <DetailRow label={t("orders.detail.tip")} value={formatRupiah(totals.tips)} />
      <WalletChangeRows cashKept={totals.cashKept} walletChange={totals.walletChange} />
    </OrderSection>
  );
};

export default EarningsBreakdown;
