import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { Text } from "../ui";

const SheetHeading = ({ title, message, trailing }) => (
  <View style={styles.row}>
    <View aria-live="polite" style={styles.texts}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {message ? <Text color="textSecondary">{message}</Text> : null}
    </View>
    {trailing}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  texts: { flex: 1 },
});

export default SheetHeading;
