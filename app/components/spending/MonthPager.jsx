import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatMonth } from "../../utils/dates";
import { IconButton, Skeleton, Text } from "../ui";

/** Months are YYYY-MM. A button without a month is disabled. */
const MonthPager = ({ month, previousMonth, nextMonth, onChange }) => {
  const { t } = useTranslation();

  const renderButton = (icon, label, targetMonth) => (
    <IconButton
      icon={icon}
      label={label}
      color={targetMonth ? "brand" : "textSecondary"}
      isDisabled={!targetMonth}
      onPress={() => onChange(targetMonth)}
    />
  );

  return (
    <View style={styles.pager}>
      {renderButton("chevron-back", t("spending.previousMonth"), previousMonth)}
      {month ? (
        <Text role="heading" variant="subtitle" aria-live="polite">
          {formatMonth(month)}
        </Text>
      ) : (
        <Skeleton width={96} height={16} />
      )}
      {renderButton("chevron-forward", t("spending.nextMonth"), nextMonth)}
    </View>
  );
};

const styles = StyleSheet.create({
  pager: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});

export default MonthPager;
