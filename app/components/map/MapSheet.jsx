import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, shadows, spacing } from "../../constants/theme";
import SheetGrabber from "../ui/SheetGrabber";

export const HANDLE_HEIGHT = 24;
const COLLAPSED_HEIGHT = 88;
// The sheet and the footer together initially cover at most this share of the screen.
const MAX_INITIAL_COVERAGE = 0.6;
// On a short screen the sheet opens lower, down to `minInitialHeight`, so that a route stays readable.
const MIN_INITIAL_MAP_HEIGHT = 210;
const DEFAULT_MIN_INITIAL_HEIGHT = 208;
const MIN_VISIBLE_MAP_HEIGHT = 64;
export const INITIAL_SNAP_INDEX = 1;

/** Returns the sheet's collapsed, initial and fully open heights. The library needs them strictly increasing. */
export const getSnapPoints = ({
  screenHeight,
  headerHeight,
  contentHeight,
  footerHeight,
  minInitialHeight = DEFAULT_MIN_INITIAL_HEIGHT,
  maxInitialHeight = Infinity,
}) => {
  const availableHeight = screenHeight - headerHeight - footerHeight;
  const maxHeight = availableHeight - MIN_VISIBLE_MAP_HEIGHT;
  const fullHeight = Math.max(Math.min(contentHeight + HANDLE_HEIGHT, maxHeight), HANDLE_HEIGHT + 2);
  const initialHeight = Math.min(
    fullHeight - 1,
    Math.round(screenHeight * MAX_INITIAL_COVERAGE) - footerHeight,
    Math.max(availableHeight - MIN_INITIAL_MAP_HEIGHT, minInitialHeight),
    maxInitialHeight,
  );
  return [Math.min(COLLAPSED_HEIGHT, initialHeight - 1), initialHeight, fullHeight];
};

const SheetHandle = () => {
  const { t } = useTranslation();
  return (
    <View aria-label={t("map.sheetHandle")} style={styles.handle}>
      <SheetGrabber />
    </View>
  );
};

const SheetBackground = ({ style }) => <View style={[style, styles.background]} />;

const MapSheet = ({ snapPoints, bottomInset, onSnap, onContentLayout, children }) => (
  <BottomSheet
    index={INITIAL_SNAP_INDEX}
    snapPoints={snapPoints}
    bottomInset={bottomInset}
    enableDynamicSizing={false}
    enableOverDrag={false}
    animateOnMount={false}
    accessible={false}
    accessibilityRole={null}
    accessibilityLabel={null}
    handleComponent={SheetHandle}
    backgroundComponent={SheetBackground}
    onChange={onSnap}
  >
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View onLayout={onContentLayout} style={styles.content}>
        {children}
      </View>
    </BottomSheetScrollView>
  </BottomSheet>
);

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
    pointerEvents: "none",
    ...shadows.floating,
  },
  handle: { height: HANDLE_HEIGHT },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});

export default MapSheet;
