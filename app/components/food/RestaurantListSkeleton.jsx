import { StyleSheet, View } from "react-native";

import { radii, spacing } from "../../constants/theme";
import { Card, Skeleton, SkeletonGroup } from "../ui";
import { RESTAURANT_PHOTO_HEIGHT } from "./RestaurantCard";

const CARD_COUNT = 3;

const RestaurantListSkeleton = () => (
  <SkeletonGroup style={styles.list}>
    {Array.from({ length: CARD_COUNT }, (_, index) => (
      <Card key={index} style={styles.card}>
        <Skeleton height={RESTAURANT_PHOTO_HEIGHT} radius={0} />
        <View style={styles.body}>
          <Skeleton width="60%" height={16} />
          <Skeleton width="40%" height={12} />
          <Skeleton width={56} height={23} radius={radii.full} />
        </View>
      </Card>
    ))}
  </SkeletonGroup>
);

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  card: { padding: 0, overflow: "hidden" },
  body: { gap: 10, padding: spacing.lg },
});

export default RestaurantListSkeleton;
