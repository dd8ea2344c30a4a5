import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { BILL_CATEGORIES } from "../../constants/billCategories";
import { colors, radii, spacing } from "../../constants/theme";
import { Illustration, Text, Touchable } from "../ui";
import { getCategoryName } from "./describeBill";

// The longest word of a category name fits in this width at a font scale of 1.
const MIN_TILE_WIDTH = 68;

const CategoryTiles = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.grid}>
      {Object.entries(BILL_CATEGORIES).map(([category, { illustration, tone }]) => (
        <Touchable
          key={category}
          label={getCategoryName(t, category)}
          onPress={() => navigation.navigate("BillForm", { category })}
          style={[styles.tile, { minWidth: MIN_TILE_WIDTH * fontScale, backgroundColor: colors[tone] }]}
        >
          <Illustration name={illustration} size={44} />
          <Text variant="caption" weight="semibold" align="center">
            {getCategoryName(t, category)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  tile: {
    flexGrow: 1,
    flexBasis: "30%",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: 2,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
  },
});

export default CategoryTiles;
