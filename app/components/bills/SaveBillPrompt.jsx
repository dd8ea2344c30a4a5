import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useSavedBills } from "../../hooks/bills/useSavedBills";
import { Card, ListRow } from "../ui";
import SavedBillSheet from "./SavedBillSheet";

/** Offers to save the number of `payment`, unless it is already saved. */
const SaveBillPrompt = ({ payment }) => {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const canSave = useSavedBills().data?.every(
    ({ provider, customerNumber }) =>
      provider.code !== payment.provider.code || customerNumber !== payment.customerNumber,
  );

  return (
    <>
      {canSave && (
        <Card variant="plain" style={styles.card}>
          <ListRow
            icon="bookmark-outline"
            title={t("bills.saved.add")}
            subtitle={t("bills.saved.addBenefit")}
            onPress={() => setIsSheetOpen(true)}
          />
        </Card>
      )}
      {isSheetOpen && <SavedBillSheet account={payment} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});

export default SaveBillPrompt;
