import { BILL_CATEGORIES } from "../../constants/billCategories";
import { formatSignedRupiah } from "../../utils/money";
import { formatPhoneNumber } from "../../utils/phone";

const ICONS_BY_KIND = {
  topup: { icon: "add", tone: "success" },
  transfer_in: { icon: "arrow-down", tone: "success" },
  transfer_out: { icon: "arrow-up", tone: "dramas" },
  refund: { icon: "arrow-undo", tone: "driver" },
  earning: { icon: "trending-up", tone: "success" },
  tip: { icon: "heart", tone: "ride" },
  commission: { icon: "pie-chart", tone: "neutral" },
  withdrawal: { icon: "business", tone: "dramas" },
  ride: { icon: "navigate", tone: "ride" },
  food: { icon: "restaurant", tone: "food" },
  courier: { icon: "cube", tone: "courier" },
  qr_payment: { icon: "qr-code", tone: "brand" },
};
const DEFAULT_ICON = { icon: "wallet", tone: "neutral" };

// A payment is identified by what it paid for, and any other transaction by its type.
const getKind = ({ type, source }) => (type === "payment" ? source : type);

export const isBillDebit = (transaction) => getKind(transaction) === "bill";

const getIcon = (transaction) => {
  const kind = getKind(transaction);
  if (kind === "bill") return { icon: BILL_CATEGORIES[transaction.variant]?.icon ?? "receipt", tone: "bills" };
  return ICONS_BY_KIND[kind] ?? DEFAULT_ICON;
};

const getStatusKey = ({ type, status }) => {
  const isHold = type === "payment" || type === "withdrawal";
  if (status === "pending") return { payment: "held", topup: "awaitingPayment" }[type] ?? "pending";
  return status === "failed" && isHold ? "returned" : status;
};

const getStatusTone = (statusKey) =>
  ({ success: "success", failed: "error", returned: "neutral" })[statusKey] ?? "pending";

const getTitle = (t, transaction, variantName) => {
  const kind = getKind(transaction);
  const { title, counterpartyName, counterpartyPhone } = transaction;
  const name = counterpartyName ?? (counterpartyPhone ? formatPhoneNumber(counterpartyPhone) : title);
  const kindName = (["ride", "bill"].includes(kind) && variantName) || t(`wallet.kinds.${kind}`);

  return name ? t(`wallet.namedKinds.${kind}`, { name, kindName, defaultValue: kindName }) : kindName;
};

/** Returns the texts, icon and colours that present `transaction` in the history and in its detail sheet. */
export const describeTransaction = (t, transaction) => {
  const { amount, isCredit, status, variant, note } = transaction;
  const variantName = variant ? t(`wallet.variants.${variant}`, { defaultValue: "" }) : "";
  const title = getTitle(t, transaction, variantName);
  const statusKey = getStatusKey(transaction);
  const settledColor = isCredit && status === "success" ? "success" : "text";

  return {
    ...getIcon(transaction),
    title,
    detail: note ?? [transaction.title, variantName].find((text) => text && !title.includes(text)),
    amountText: formatSignedRupiah(isCredit ? amount : -amount),
    amountColor: status === "failed" ? "textSecondary" : settledColor,
    statusText: t(`wallet.statuses.${statusKey}`),
    statusTone: getStatusTone(statusKey),
    explanation: t(`wallet.explanations.${statusKey}`, { defaultValue: "" }),
  };
};
