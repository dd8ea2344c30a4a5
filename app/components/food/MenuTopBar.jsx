import { StyleSheet, View } from "react-native";

import { colors, shadows, spacing } from "../../constants/theme";
import { BackButton, Text } from "../ui";

export const TOP_BAR_HEIGHT = 60;

/** A back button over the cover, which becomes a title bar once the cover has scrolled away. */
const MenuTopBar = ({ title, isSolid, topInset }) => (
  <View style={[styles.bar, isSolid && styles.solidBar]}>
    <View style={[styles.statusBarScrim, { height: topInset }]} />
    <View style={styles.row}>
      <BackButton isFloating={!isSolid} />
      {isSolid && (
        <Text variant="title" weight="semibold" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      )}
    </View>
  </View>
);

const styles = StyleSheet.create({
  bar: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "box-none" },
  solidBar: { backgroundColor: colors.page, pointerEvents: "auto", ...shadows.card },
  statusBarScrim: { backgroundColor: colors.page, opacity: 0.6 },
  row: {
    height: TOP_BAR_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: "box-none",
  },
  title: { flex: 1 },
});

export default MenuTopBar;
