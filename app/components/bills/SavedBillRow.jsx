import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BILL_CATEGORIES } from "../../constants/billCategories";
import { formatCustomerNumber } from "../../utils/customerNumbers";
import { IconButton, ListRow } from "../ui";
import { getProviderName } from "./describeBill";

const SavedBillRow = ({ savedBill, onEditPress }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nickname, provider } = savedBill;
  const { illustration, tone } = BILL_CATEGORIES[provider.category];

  return (
    <View style={styles.row}>
      <ListRow
        title={nickname}
        subtitle={`${getProviderName(t, provider)} · ${formatCustomerNumber(savedBill)}`}
        illustration={illustration}
        tone={tone}
        hasChevron={false}
        onPress={() => navigation.navigate("BillForm", { category: provider.category, account: savedBill })}
        style={styles.bill}
      />
      <IconButton
        icon="create-outline"
        color="textSecondary"
        label={t("bills.saved.edit", { nickname })}
        onPress={onEditPress}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  bill: { flex: 1 },
});

export default SavedBillRow;
