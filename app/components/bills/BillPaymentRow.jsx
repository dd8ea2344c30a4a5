import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { BILL_CATEGORIES } from "../../constants/billCategories";
import { formatCustomerNumber } from "../../utils/customerNumbers";
import { formatDayLabel } from "../../utils/dates";
import { formatRupiah } from "../../utils/money";
import { AmountRow } from "../ui";
import { getBillTitle } from "./describeBill";

const STATUS_COLORS = { pending: "pending", success: "success", refunded: "textSecondary" };

const BillPaymentRow = ({ payment }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <AmountRow
      icon={BILL_CATEGORIES[payment.category].icon}
      tone="bills"
      title={getBillTitle(t, payment)}
      subtitle={`${formatDayLabel(payment.createdAt)} · ${formatCustomerNumber(payment)}`}
      amountText={formatRupiah(payment.total)}
      isVoid={payment.status === "refunded"}
      statusText={t(`bills.statuses.${payment.status}`)}
      statusColor={STATUS_COLORS[payment.status]}
      onPress={() => navigation.navigate("BillReceipt", { paymentId: payment.id })}
    />
  );
};

export default BillPaymentRow;
