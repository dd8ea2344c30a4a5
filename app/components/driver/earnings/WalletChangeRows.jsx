import { useTranslation } from "react-i18next";

import { formatSignedRupiah } from "../../../utils/money";
import { DetailRow, Divider, Text } from "../../ui";

/** The last rows of a breakdown, which explain why the wallet changed by less than the driver earned. */
const WalletChangeRows = ({ cashKept, walletChange }) => {
  const { t } = useTranslation();
  const hasCash = cashKept !== 0;

  return (
    <>
      {hasCash && <DetailRow label={t("driver.earnings.cashKept")} value={formatSignedRupiah(-cashKept)} />}
      <Divider />
      <DetailRow
        isStrong
        label={t("driver.earnings.walletChange")}
        value={formatSignedRupiah(walletChange)}
        valueColor={walletChange > 0 ? "success" : "text"}
      />
      {hasCash && (
        <Text variant="caption" color="textSecondary">
          {t("driver.earnings.cashExplanation")}
        </Text>
      )}
    </>
  );
};

export default WalletChangeRows;
