import { StyleSheet } from "react-native";

import { spacing } from "../../constants/theme";
import { Card, SectionHeader } from "../ui";

const OrderSection = ({ title, variant = "plain", children }) => (
  <Card variant={variant}>
    <SectionHeader title={title} style={styles.header} />
    {children}
  </Card>
);

const styles = StyleSheet.create({
  header: { marginBottom: spacing.xs },
});

export default OrderSection;
