import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BILL_CATEGORIES } from "../../constants/billCategories";
import { formatCustomerNumber } from "../../utils/customerNumbers";
import { formatDayLabel } from "../../utils/dates";
import { formatRupiah } from "../../utils/money";
import { BoundedText, ListRow } from "../ui";
import { getBillTitle } from "./describeBill";

const STATUS_COLORS = { pending: "pending", success: "success", refunded: "textSecondary" };

const BillPaymentRow = ({ payment }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      hasDivider
      icon={BILL_CATEGORIES[payment.category].icon}
      tone="bills"
      title={getBillTitle(t, payment)}
      subtitle={`${formatDayLabel(payment.createdAt)} · ${formatCustomerNumber(payment)}`}
      onPress={() => navigation.navigate("BillReceipt", { paymentId: payment.id })}
      trailing={
        <View>
          <BoundedText variant="bodyStrong" align="right">
            {formatRupiah(payment.total)}
          </BoundedText>
          <BoundedText variant="caption" color={STATUS_COLORS[payment.status]} align="right">
            {t(`bills.statuses.${payment.status}`)}
          </BoundedText>
        </View>
      }
    />
  );
};

export default BillPaymentRow;
