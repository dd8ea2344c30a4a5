import { StyleSheet } from "react-native";

import { radii, spacing } from "../../constants/theme";
import Skeleton from "./Skeleton";
import SkeletonGroup from "./SkeletonGroup";

const BlockSkeleton = ({ blockHeights }) => (
  <SkeletonGroup style={styles.blocks}>
    {blockHeights.map((height, index) => (
      <Skeleton key={index} height={height} radius={radii.xl} />
    ))}
  </SkeletonGroup>
);

const styles = StyleSheet.create({
  blocks: { gap: spacing.lg },
});

export default BlockSkeleton;
