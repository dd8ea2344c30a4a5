import { useTranslation } from "react-i18next";

import { formatInGroups } from "../../utils/customerNumbers";
import { ReceiptCard } from "../ui";
import { getAccountRows, getPriceRows } from "./describeBill";

/** A token that the user must enter somewhere gets the copy box; a serial number is only a row. */
const getCode = (t, { token, provider: { tokenType } }) => {
  if (!token || tokenType === "serial_number") return null;
  return {
    label: t(`bills.receipt.tokens.${tokenType}`),
    value: tokenType === "electricity_token" ? formatInGroups(token) : token,
    copyText: token,
    copyTitle: t(`bills.receipt.copy.${tokenType}`),
  };
};

const BillReceipt = ({ payment }) => {
  const { t } = useTranslation();
  const { status, total, token, reference, failureReason } = payment;
  const code = getCode(t, payment);
  const refundMessage =
    status === "refunded" &&
    `${t(`bills.receipt.failures.${failureReason}`)} ${t("bills.receipt.refundMessage", { total })}`;
  const referenceRows = [
    { label: t("bills.receipt.tokens.serial_number"), value: code ? null : token },
    { label: t("bills.rows.reference"), value: formatInGroups(reference, "-") },
  ];

  return (
    <ReceiptCard
      status={status}
      title={t(`bills.receipt.titles.${status}`)}
      message={refundMessage}
      timestamp={payment.createdAt}
      amount={total}
      code={code}
      sections={[getAccountRows(t, payment), [...getPriceRows(t, payment), ...referenceRows]]}
    />
  );
};

export default BillReceipt;
