import { formatInGroups } from "../../utils/customerNumbers";
import { formatRupiah } from "../../utils/money";
import { formatPhoneNumber } from "../../utils/phone";

const VISIBLE_ACCOUNT_DIGITS = 4;
const REFERENCE_LENGTH = 12;

/** Itemizes a QR payment that has a tip or a fee. */
export const getQrPriceRows = (t, { amount, tip, fee }) => {
  if (!tip && !fee) return [];
  return Object.entries({ amount, tip, fee })
    .filter(([, value]) => value > 0)
    .map(([name, value]) => ({ label: t(`payments.receipt.${name}`), value: formatRupiah(value) }));
};

const formatReference = (refId) =>
  formatInGroups(refId.replaceAll("-", "").slice(0, REFERENCE_LENGTH).toUpperCase(), "-");

const getValuesByLabelKey = (t, { bankAccount, qrPayment, ...receipt }) => {
  if (qrPayment) return { merchant: receipt.title, billNumber: qrPayment.billNumber };
  if (bankAccount) {
    return {
      holder: bankAccount.holderName,
      bank: t(`wallet.variants.${bankAccount.bank}`),
      // A receipt is often shared.
      accountNumber: `•••• ${bankAccount.accountNumber.slice(-VISIBLE_ACCOUNT_DIGITS)}`,
    };
  }
  return {
    [receipt.isCredit ? "sender" : "recipient"]: receipt.counterpartyName,
    phone: receipt.counterpartyPhone && formatPhoneNumber(receipt.counterpartyPhone),
    note: receipt.note,
  };
};

/** Returns the `sections` of a ReceiptCard. */
export const getReceiptSections = (t, receipt) => [
  Object.entries(getValuesByLabelKey(t, receipt)).map(([key, value]) => ({
    label: t(`payments.receipt.${key}`),
    value,
  })),
  [
    ...(receipt.qrPayment ? getQrPriceRows(t, receipt.qrPayment) : []),
    { label: t("payments.receipt.reference"), value: formatReference(receipt.refId) },
  ],
];
