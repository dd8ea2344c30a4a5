import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, radii, spacing, TOUCH_TARGET } from "../../constants/theme";
import IconButton from "./IconButton";
import SheetGrabber from "./SheetGrabber";
import Text from "./Text";
import { useSheetDrag } from "./useSheetDrag";

/** The surface of a ModalSheet. Dragging its header down closes it. */
const SheetPanel = ({ title, isDismissible, onClose, children }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { gesture, dragStyle } = useSheetDrag({ isEnabled: isDismissible, onClose });

  return (
    <Animated.View style={[styles.panel, { paddingBottom: insets.bottom }, dragStyle]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={[styles.header, !title && styles.untitledHeader]}>
          {isDismissible && <SheetGrabber />}
          <Text role={title ? "heading" : undefined} variant="title" style={styles.title}>
            {title}
          </Text>
          {isDismissible && (
            <IconButton icon="close" color="textSecondary" label={t("common.close")} onPress={onClose} />
          )}
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  header: {
    minHeight: 68,
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.sm,
    paddingTop: spacing.lg,
    paddingLeft: spacing.lg,
  },
  untitledHeader: { minHeight: TOUCH_TARGET + spacing.sm, paddingTop: spacing.sm, paddingBottom: 0 },
  title: { flex: 1 },
});

export default SheetPanel;
