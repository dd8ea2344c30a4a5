import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import Button from "./Button";
import Text from "./Text";

const SectionHeader = ({ title, actionTitle, onActionPress, isOverline = false, style }) => (
  <View style={[styles.header, style]}>
    <Text
      role="heading"
      variant={isOverline ? "overline" : "subtitle"}
      color={isOverline ? "textSecondary" : "text"}
      numberOfLines={2}
      style={styles.title}
    >
      {title}
    </Text>
    {actionTitle ? <Button variant="link" title={actionTitle} onPress={onActionPress} style={styles.action} /> : null}
  </View>
);

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
  action: { marginVertical: -10 },
});

export default SectionHeader;
