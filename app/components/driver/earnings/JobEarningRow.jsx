import { useTranslation } from "react-i18next";

import { useIsNarrow } from "../../../hooks/useIsNarrow";
import { formatTime } from "../../../utils/dates";
import { formatRupiah } from "../../../utils/money";
import { getOrderIllustration } from "../../../utils/orders";
import { ListRow, Text } from "../../ui";

const JobEarningRow = ({ job, onPress }) => {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const details = [formatTime(job.createdAt), t(`driver.paymentMethods.${job.paymentMethod}`)];
  if (job.tip > 0) details.push(t("orders.detail.tip"));

  return (
    <ListRow
      hasDivider
      illustration={isNarrow ? undefined : getOrderIllustration(job)}
      tone={job.kind}
      title={job.dropoffText}
      subtitle={details.join(" · ")}
      trailing={<Text variant="bodyStrong">{formatRupiah(job.total)}</Text>}
      onPress={onPress}
    />
  );
};

export default JobEarningRow;
