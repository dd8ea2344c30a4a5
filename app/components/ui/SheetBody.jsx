import { ScrollView, StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";

/** A sheet's scrolling content above its fixed `footer`. */
const SheetBody = ({ footer, style, children }) => (
  <>
    <ScrollView keyboardShouldPersistTaps="handled" style={styles.body} contentContainerStyle={[styles.content, style]}>
      {children}
    </ScrollView>
    {footer ? <View style={styles.footer}>{footer}</View> : null}
  </>
);

const styles = StyleSheet.create({
  body: { flexGrow: 0, flexShrink: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
});

export default SheetBody;
