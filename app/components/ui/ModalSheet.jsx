import { useIsFocused } from "@react-navigation/native";
import { KeyboardAvoidingView, Pressable, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, spacing } from "../../constants/theme";
import ModalLayer from "./ModalLayer";
import SheetBody from "./SheetBody";
import SheetPanel from "./SheetPanel";
import SlideInView from "./SlideInView";

/**
 * Sheets must not nest: iOS can leave a modal open when it closes together with a nested one. To show another step in
 * an open sheet, pass `body`, an element that renders a SheetBody in place of `children` and `footer`.
 */
const ModalSheet = ({ isVisible, onClose, title, footer, isDismissible = true, style, body, children }) => {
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
            {body ?? (
              <SheetBody footer={footer} style={style}>
                {children}
              </SheetBody>
            )}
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
});

export default ModalSheet;
