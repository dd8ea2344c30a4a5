import { memo } from "react";
import { useTranslation } from "react-i18next";

import { tones } from "../../constants/theme";
import { useIsBillPending } from "../../hooks/bills/useBillPayments";
import { formatTime } from "../../utils/dates";
import { AmountRow } from "../ui";
import { describeTransaction, isBillDebit } from "./describeTransaction";

const BillDebitRow = ({ paymentId, ...rowProps }) => {
  const { t } = useTranslation();
  const isPending = useIsBillPending(paymentId);

  return (
    <AmountRow {...rowProps} statusText={isPending ? t("bills.statuses.pending") : undefined} statusColor="pending" />
  );
};

const TransactionRow = ({ transaction, onSelect }) => {
  const { t } = useTranslation();
  const { icon, tone, title, detail, amountText, amountColor, statusText, statusTone } = describeTransaction(
    t,
    transaction,
  );
  const rowProps = {
    icon,
    tone,
    title,
    subtitle: [formatTime(transaction.createdAt), detail].filter(Boolean).join(" · "),
    amountText,
    amountColor,
    onPress: () => onSelect(transaction.id),
  };

  if (isBillDebit(transaction)) return <BillDebitRow paymentId={transaction.refId} {...rowProps} />;
  return (
    <AmountRow
      {...rowProps}
      isVoid={transaction.status === "failed"}
      statusText={transaction.status === "success" ? undefined : statusText}
      statusColor={tones[statusTone].foreground}
    />
  );
};

export default memo(TransactionRow);
