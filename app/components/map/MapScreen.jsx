import { useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, radii, spacing } from "../../constants/theme";
import { BackButton, MenuButton, OfflineBanner } from "../ui";
import { MapInsetsContext } from "./MapInsetsContext";
import MapSheet, { getSnapPoints, HANDLE_HEIGHT, INITIAL_SNAP_INDEX } from "./MapSheet";
import MountOnFocus from "./MountOnFocus";

const ESTIMATED_CONTENT_HEIGHT = 280;

const useLayoutHeight = (initialHeight) => {
  const [height, setHeight] = useState(initialHeight);
  // A screen that is covered by another can report an empty layout.
  const handleLayout = ({ nativeEvent }) => nativeEvent.layout.width > 0 && setHeight(nativeEvent.layout.height);
  return [Math.round(height), handleLayout];
};

/**
 * A full-screen `map` under a draggable sheet of `children`. `header` floats beside the `leading` button ("back" or
 * "menu"), and `footer` stays at the foot of the screen at every sheet position. `maxInitialHeight` opens a long
 * sheet lower than the default, and `minInitialHeight` limits how low it opens on a short screen.
 */
const MapScreen = (props) => {
  const { map, leading = "back", header, footer, updatedAt, minInitialHeight, maxInitialHeight, children } = props;
  const safeArea = useSafeAreaInsets();
  const [screenHeight, handleScreenLayout] = useLayoutHeight(useWindowDimensions().height);
  const [headerHeight, handleHeaderLayout] = useLayoutHeight(0);
  const [contentHeight, handleContentLayout] = useLayoutHeight(ESTIMATED_CONTENT_HEIGHT);
  const [footerHeight, handleFooterLayout] = useLayoutHeight(0);
  const [snapIndex, setSnapIndex] = useState(INITIAL_SNAP_INDEX);

  const snapPoints = useMemo(
    () =>
      getSnapPoints({ screenHeight, headerHeight, contentHeight, footerHeight, minInitialHeight, maxInitialHeight }),
    [screenHeight, headerHeight, contentHeight, footerHeight, minInitialHeight, maxInitialHeight],
  );
  const mapInsets = useMemo(
    () => ({
      top: headerHeight,
      bottom: footerHeight + snapPoints[Math.min(snapIndex, INITIAL_SNAP_INDEX)],
      controlsBottom: footerHeight + snapPoints[snapIndex],
    }),
    [headerHeight, footerHeight, snapPoints, snapIndex],
  );
  const isContentClipped = contentHeight + HANDLE_HEIGHT - snapPoints[snapIndex] > spacing.xs;

  return (
    <View onLayout={handleScreenLayout} style={styles.screen}>
      <MapInsetsContext value={mapInsets}>{map}</MapInsetsContext>
      <View onLayout={handleHeaderLayout} style={[styles.top, { paddingTop: safeArea.top + spacing.md }]}>
        <View style={styles.headerRow}>
          {leading === "menu" ? <MenuButton isFloating /> : <BackButton isFloating />}
          <View style={styles.header}>{header}</View>
        </View>
        <OfflineBanner updatedAt={updatedAt} style={styles.banner} />
      </View>
      <MountOnFocus>
        <MapSheet
          snapPoints={snapPoints}
          bottomInset={footerHeight}
          onSnap={(index) => setSnapIndex(Math.max(index, 0))}
          onContentLayout={handleContentLayout}
        >
          {children}
        </MapSheet>
      </MountOnFocus>
      <View onLayout={handleFooterLayout} style={[styles.footer, { paddingBottom: safeArea.bottom + spacing.md }]}>
        {footer ? <View style={[styles.footerContent, isContentClipped && styles.footerDivider]}>{footer}</View> : null}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
  top: {
    position: "absolute",
    width: "100%",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: "box-none",
  },
  headerRow: { flexDirection: "row", gap: spacing.sm, pointerEvents: "box-none" },
  header: { flex: 1, alignItems: "flex-end", pointerEvents: "box-none" },
  banner: { borderRadius: radii.md },
  footer: { position: "absolute", bottom: 0, width: "100%", backgroundColor: colors.page },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  footerDivider: { boxShadow: `0 -1px 0 ${colors.border}` },
});

export default MapScreen;
