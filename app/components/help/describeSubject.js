import { formatDateTime } from "../../utils/dates";
import { formatRupiah } from "../../utils/money";

const ARTWORK_BY_SOURCE = {
  ride: { illustration: "motorcycle", tone: "ride" },
  food: { illustration: "noodles", tone: "food" },
  courier: { illustration: "parcel", tone: "courier" },
  bill: { illustration: "receipt", tone: "bills" },
};
const WALLET_ARTWORK = { illustration: "purse", tone: "dramas" };

/** Returns the ListRow props that present the order, transaction or account that a report is about. */
export const describeSubject = (t, { source, variant, title, amount, occurredAt }) => {
  if (!source) return { illustration: "idCard", tone: "driver", title: t("help.subjects.account") };

  return {
    ...(ARTWORK_BY_SOURCE[source] ?? WALLET_ARTWORK),
    ...(variant === "car" && { illustration: "car" }),
    title: [t([`wallet.kinds.${source}`, `wallet.${source}`]), title].filter(Boolean).join(" · "),
    subtitle: `${formatDateTime(occurredAt)}\n${formatRupiah(amount)}`,
  };
};
