import { StyleSheet, View } from "react-native";

import { radii, spacing, TOUCH_TARGET } from "../../constants/theme";
import { Card, Skeleton, SkeletonGroup } from "../ui";
import { PROMO_BANNER_HEIGHT } from "./PromoBanner";

const CARD_COUNT = 2;
const TERM_WIDTHS = ["70%", "60%", "65%", "45%"];

const PromoListSkeleton = () => (
  <SkeletonGroup>
    {Array.from({ length: CARD_COUNT }, (_, index) => (
      <Card key={index} style={styles.card}>
        <Skeleton height={PROMO_BANNER_HEIGHT} radius={0} />
        <View style={styles.body}>
          {TERM_WIDTHS.map((width) => (
            <Skeleton key={width} width={width} />
          ))}
          <Skeleton width="48%" height={TOUCH_TARGET} radius={radii.full} />
        </View>
      </Card>
    ))}
  </SkeletonGroup>
);

const styles = StyleSheet.create({
  card: { padding: 0, marginBottom: spacing.lg, overflow: "hidden" },
  body: { gap: spacing.lg, padding: spacing.lg },
});

export default PromoListSkeleton;
