import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { Card, SectionHeader } from "../ui";

const SettingsGroup = ({ title, children }) => (
  <View style={styles.group}>
    <SectionHeader isOverline title={title} style={styles.title} />
    <Card variant="plain" style={styles.card}>
      {children}
    </Card>
  </View>
);

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.xs },
  card: { paddingVertical: spacing.xs },
});

export default SettingsGroup;
