import { StyleSheet, View } from "react-native";

import { colors, radii, spacing, TOUCH_TARGET } from "../../constants/theme";
import { formatRupiah } from "../../utils/money";
import { Text, Touchable } from "../ui";
import FoodPhoto from "./FoodPhoto";

/** The layout of a dish on the menu and in the cart. `children` go under the name, and `control` beside `amount`. */
const DishRow = ({ dish, amount, photoSize, isSoldOut, control, onPress, children }) => (
  <View style={styles.row}>
    <Touchable aria-hidden tabIndex={-1} onPress={onPress}>
      <FoodPhoto
        path={dish.thumbnailUrl}
        illustrationSize={photoSize / 2}
        isDimmed={isSoldOut}
        style={[styles.photo, { width: photoSize, height: photoSize }]}
      />
    </Touchable>
    <View style={styles.body}>
      <Touchable onPress={onPress} style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={3}>
          {dish.name}
        </Text>
        {children}
      </Touchable>
      <View style={styles.footer}>
        <Text variant="bodyStrong" color={isSoldOut ? "textSecondary" : "text"} style={styles.amount}>
          {formatRupiah(amount)}
        </Text>
        <View>{control}</View>
      </View>
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.fillStrong,
  },
  photo: { borderRadius: radii.lg },
  body: { flex: 1 },
  texts: { minHeight: TOUCH_TARGET, paddingBottom: spacing.xs },
  footer: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "flex-end",
    gap: spacing.xs,
  },
  amount: { flexGrow: 1 },
});

export default DishRow;
