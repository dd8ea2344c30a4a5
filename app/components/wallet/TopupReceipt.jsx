import { useTranslation } from "react-i18next";

import { formatInGroups } from "../../utils/customerNumbers";
import { formatDateTime } from "../../utils/dates";
import { ReceiptCard } from "../ui";

/** `state` is pending, success, failed or expired. Only a pending top-up shows its payment code. */
const TopupReceipt = ({ topup, state, children }) => {
  const { t } = useTranslation();
  const { channel, paymentCode, expiresAt } = topup.instructions;
  const channelName = t(`wallet.variants.${channel}`);
  const isPending = state === "pending";

  const code = {
    label: t(`wallet.methods.${topup.method}.codeLabel`, { channel: channelName }),
    value: formatInGroups(paymentCode),
    copyText: paymentCode,
    copyTitle: t(`wallet.methods.${topup.method}.copy`),
  };
  const detailRow = isPending
    ? { label: t("wallet.topUp.payBefore"), value: formatDateTime(expiresAt) }
    : { label: t("wallet.topUp.method"), value: t(`wallet.methods.${topup.method}.name`, { channel: channelName }) };

  return (
    <ReceiptCard
      status={state === "expired" ? "failed" : state}
      title={t(`wallet.topUp.${state}.title`)}
      message={isPending ? undefined : t(`wallet.topUp.${state}.message`)}
      timestamp={isPending ? undefined : topup.createdAt}
      amount={topup.amount}
      code={isPending ? code : undefined}
      sections={[[detailRow]]}
    >
      {children}
    </ReceiptCard>
  );
};

export default TopupReceipt;
