import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useServices } from "../../hooks/useServices";
import { useSingleMutation } from "../../hooks/useSingleMutation";
import { showToast } from "../../stores/toastStore";
import { Button } from "../ui";

/** The footer of a receipt. `receiptRef` points to a ShareableView. */
const ReceiptActions = ({ receiptRef, onDone }) => {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const getErrorMessage = useErrorMessage();
  const shareMutation = useSingleMutation({
    mutationFn: () => sharing.shareView({ view: receiptRef.current, title: t("common.share") }),
    onError: (error) => showToast({ tone: "error", message: getErrorMessage(error) }),
  });

  return (
    <View style={styles.row}>
      <Button
        variant="surface"
        icon="share-social-outline"
        title={t("common.share")}
        isLoading={shareMutation.isPending}
        onPress={() => shareMutation.mutate()}
        style={styles.button}
      />
      <Button title={t("common.done")} onPress={onDone} style={styles.button} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});

export default ReceiptActions;
