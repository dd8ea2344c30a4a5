import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { Badge, Text } from "../ui";
import { describeHours } from "./describeHours";

const OpenStatus = ({ restaurant }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <Badge
        label={t(restaurant.isOpen ? "food.open" : "food.closed")}
        tone={restaurant.isOpen ? "success" : "error"}
      />
      <Text variant="caption" color="textSecondary" style={styles.hours}>
        {describeHours(restaurant)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, marginTop: spacing.sm },
  hours: { flexShrink: 1 },
});

export default OpenStatus;
