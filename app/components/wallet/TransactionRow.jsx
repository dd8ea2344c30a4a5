import { memo } from "react";
import { useTranslation } from "react-i18next";

import { tones } from "../../constants/theme";
import { formatTime } from "../../utils/dates";
import { AmountRow } from "../ui";
import { describeTransaction } from "./describeTransaction";

const TransactionRow = ({ transaction, onSelect }) => {
  const { t } = useTranslation();
  const { icon, tone, title, detail, amountText, amountColor, statusText, statusTone } = describeTransaction(
    t,
    transaction,
  );

  return (
    <AmountRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={[formatTime(transaction.createdAt), detail].filter(Boolean).join(" · ")}
      amountText={amountText}
      amountColor={amountColor}
      isVoid={transaction.status === "failed"}
      statusText={transaction.status === "success" ? undefined : statusText}
      statusColor={tones[statusTone].foreground}
      onPress={() => onSelect(transaction.id)}
    />
  );
};

export default memo(TransactionRow);
