import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "../../constants/theme";
import Skeleton from "./Skeleton";

const BlockSkeleton = ({ blockHeights }) => {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.blocks}>
      {blockHeights.map((height, index) => (
        <Skeleton key={index} height={height} radius={radii.xl} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  blocks: { gap: spacing.lg },
});

export default BlockSkeleton;
