import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { getBillPaymentQuery } from "../../hooks/bills/useBillPayments";
import { Badge } from "../ui";

const TONES_BY_STATUS = { pending: "pending", success: "success", refunded: "neutral" };

/** The wallet is debited before the biller answers, so a successful transaction does not mean a paid bill. */
const BillStatusBadge = ({ paymentId, style }) => {
  const { t } = useTranslation();
  const status = useQuery(getBillPaymentQuery(paymentId)).data?.status;
  if (!status) return null;

  return <Badge label={t(`bills.statuses.${status}`)} tone={TONES_BY_STATUS[status]} style={style} />;
};

export default BillStatusBadge;
