import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "../../constants/theme";
import { Skeleton } from "../ui";
import { MENU_PHOTO_SIZE } from "./MenuDishRow";

const CHIP_WIDTHS = [80, 84, 64];
const ROW_COUNT = 4;

const MenuSkeleton = () => {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.menu}>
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
    </View>
  );
};

const styles = StyleSheet.create({
  menu: { gap: spacing.xxl },
  row: { flexDirection: "row", gap: spacing.md },
  texts: { flex: 1, justifyContent: "space-around" },
});

export default MenuSkeleton;
