import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { tones } from "../../constants/theme";
import { formatTime } from "../../utils/dates";
import { ListRow, Text } from "../ui";
import { describeTransaction } from "./describeTransaction";

const TransactionRow = ({ transaction, onSelect }) => {
  const { t } = useTranslation();
  const { icon, tone, title, detail, amountText, amountColor, statusText, statusTone } = describeTransaction(
    t,
    transaction,
  );
  const subtitle = [formatTime(transaction.createdAt), detail].filter(Boolean).join(" · ");
  const isSuccessful = transaction.status === "success";

  return (
    <ListRow
      hasDivider
      icon={icon}
      tone={tone}
      title={title}
      subtitle={subtitle}
      label={[title, subtitle, amountText, !isSuccessful && statusText].filter(Boolean).join(", ")}
      onPress={() => onSelect(transaction.id)}
      trailing={
        <View style={styles.amount}>
          <Text variant="bodyStrong" color={amountColor} style={transaction.status === "failed" && styles.voidAmount}>
            {amountText}
          </Text>
          {!isSuccessful && (
            <Text variant="caption" color={tones[statusTone].foreground}>
              {statusText}
            </Text>
          )}
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  amount: { alignItems: "flex-end" },
  voidAmount: { textDecorationLine: "line-through" },
});

export default memo(TransactionRow);
