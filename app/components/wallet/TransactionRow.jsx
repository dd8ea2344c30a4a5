import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { tones } from "../../constants/theme";
import { formatTime } from "../../utils/dates";
import { BoundedText, ListRow } from "../ui";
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
          <BoundedText
            variant="bodyStrong"
            color={amountColor}
            style={transaction.status === "failed" && styles.voidAmount}
          >
            {amountText}
          </BoundedText>
          {!isSuccessful && (
            <BoundedText variant="caption" color={tones[statusTone].foreground}>
              {statusText}
            </BoundedText>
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
