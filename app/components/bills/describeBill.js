import { formatCustomerNumber } from "../../utils/customerNumbers";
import { formatMonth } from "../../utils/dates";
import { formatRupiah } from "../../utils/money";
import { formatDecimal } from "../../utils/units";

export const getCategoryName = (t, category) => t(`wallet.variants.${category}`);

export const getProviderName = (t, { code, name }) => t(`bills.providers.${code}`, { defaultValue: name });

export const getBillTitle = (t, { provider, productName }) =>
  [getProviderName(t, provider), productName].filter(Boolean).join(" ");

const formatPeriods = (periods = []) =>
  (periods.length > 2 ? [periods[0], periods.at(-1)] : periods).map(formatMonth).join(" – ");

/** Returns the DetailRow props of what is paid and for whom. `bill` is a payment, or a bill under review. */
export const getAccountRows = (t, bill) => {
  const { customerName, periods, tariffClass, energyKwh, participantCount } = bill.details;
  return [
    { label: t("bills.rows.product"), value: getBillTitle(t, bill) },
    { label: t("bills.rows.customer"), value: customerName },
    { label: t(`bills.numbers.${bill.provider.numberFormat.type}`), value: formatCustomerNumber(bill) },
    { label: t("bills.rows.period"), value: formatPeriods(periods) },
    { label: t("bills.rows.tariffClass"), value: tariffClass },
    { label: t("bills.rows.energy"), value: energyKwh && `${formatDecimal(energyKwh)} kWh` },
    { label: t("bills.rows.participantCount"), value: participantCount },
  ].filter((row) => row.value);
};

export const getPriceRows = (t, { provider, amount, adminFee }) => [
  { label: t(provider.isPrepaid ? "bills.rows.price" : "bills.rows.billAmount"), value: formatRupiah(amount) },
  { label: t("bills.rows.adminFee"), value: adminFee ? formatRupiah(adminFee) : t("bills.rows.free") },
];
