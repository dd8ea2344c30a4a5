import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import Skeleton from "./Skeleton";
import SkeletonGroup from "./SkeletonGroup";

const ListSkeleton = ({ rowCount = 5, hasGroupTitle = false, style }) => (
  <SkeletonGroup style={style}>
    {hasGroupTitle && <Skeleton width={72} height={12} style={styles.groupTitle} />}
    {Array.from({ length: rowCount }, (_, index) => (
      <View key={index} style={styles.row}>
        <Skeleton width={44} height={44} radius={radii.md} />
        <View style={styles.texts}>
          <Skeleton width="75%" />
          <Skeleton width="45%" height={10} />
        </View>
        <Skeleton width={70} />
      </View>
    ))}
  </SkeletonGroup>
);

const styles = StyleSheet.create({
  groupTitle: { marginTop: spacing.xxl, marginBottom: 2 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.fillStrong,
  },
  texts: { flex: 1, gap: spacing.sm },
});

export default ListSkeleton;
