import { useIsFocused } from "@react-navigation/native";
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, spacing } from "../../constants/theme";
import ModalLayer from "./ModalLayer";
import SheetPanel from "./SheetPanel";
import SlideInView from "./SlideInView";

/** iOS presents one modal per parent, so a sheet that opens over another must be rendered among its children. */
const ModalSheet = ({ isVisible, onClose, title, footer, isDismissible = true, style, children }) => {
  const insets = useSafeAreaInsets();
  // A modal would stay above the screen that a toast, a notification or an accepted offer opens.
  const isScreenFocused = useIsFocused();
  if (!isVisible || !isScreenFocused) return null;

  const handleClose = () => {
    if (isDismissible) onClose();
  };

  return (
    <ModalLayer onClose={handleClose}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={handleClose}
          style={[styles.backdrop, { minHeight: insets.top + spacing.lg }]}
        />
        <SlideInView offsetY={320} onAccessibilityEscape={handleClose} style={styles.sheet}>
          <SheetPanel title={title} isDismissible={isDismissible} onClose={handleClose}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.body}
              contentContainerStyle={[styles.content, style]}
            >
              {children}
            </ScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </SheetPanel>
        </SlideInView>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
};

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flex: 1, outlineStyle: "solid", outlineWidth: 0 },
  sheet: { flexShrink: 1 },
  body: { flexGrow: 0, flexShrink: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
});

export default ModalSheet;
