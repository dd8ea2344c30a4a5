import { StyleSheet, View } from "react-native";

import { radii, spacing } from "../../constants/theme";
import { Skeleton, SkeletonGroup } from "../ui";
import { MENU_PHOTO_SIZE } from "./MenuDishRow";

const CHIP_WIDTHS = [80, 84, 64];
const ROW_COUNT = 4;

const MenuSkeleton = () => (
  <SkeletonGroup style={styles.menu}>
    <View style={styles.row}>
      {CHIP_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} height={40} radius={radii.full} />
      ))}
    </View>
    <Skeleton width={72} height={10} />
    {Array.from({ length: ROW_COUNT }, (_, index) => (
      <View key={index} style={styles.row}>
        <Skeleton width={MENU_PHOTO_SIZE} height={MENU_PHOTO_SIZE} radius={radii.lg} />
        <View style={styles.texts}>
          <Skeleton width="60%" />
          <Skeleton width="85%" height={10} />
          <Skeleton width="30%" />
        </View>
      </View>
    ))}
  </SkeletonGroup>
);

const styles = StyleSheet.create({
  menu: { gap: spacing.xxl },
  row: { flexDirection: "row", gap: spacing.md },
  texts: { flex: 1, justifyContent: "space-around" },
});

export default MenuSkeleton;
