import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, shadows, spacing } from "../../constants/theme";
import { formatRupiah } from "../../utils/money";
import { BoundedText, Gradient, Touchable } from "../ui";

/** Opens Checkout. The prices of `dishes`, where given, replace those stored in `lines`. */
const CartBar = ({ lines, dishes = [], restaurantName }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getPrice = (line) => dishes.find(({ id }) => id === line.menuItemId)?.price ?? line.price;
  const itemCount = lines.reduce((sum, line) => sum + line.qty, 0);
  const subtotal = formatRupiah(lines.reduce((sum, line) => sum + line.qty * getPrice(line), 0));

  return (
    <Touchable
      label={t("food.cart.viewLabel", { count: itemCount, subtotal })}
      onPress={() => navigation.navigate("Checkout")}
      style={styles.bar}
    >
      <Gradient style={styles.content}>
        <View style={styles.count}>
          <BoundedText variant="label" weight="bold" color="brandText">
            {itemCount}
          </BoundedText>
        </View>
        <BoundedText variant="subtitle" weight="bold" color="textInverse" numberOfLines={1} style={styles.title}>
          {restaurantName ?? t("food.cart.view")}
        </BoundedText>
        <BoundedText variant="subtitle" weight="bold" color="textInverse">
          {subtotal}
        </BoundedText>
      </Gradient>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  bar: { borderRadius: radii.full, ...shadows.glow },
  content: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xl,
    borderRadius: radii.full,
  },
  count: {
    minWidth: 28,
    minHeight: 28,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.page,
  },
  title: { flex: 1 },
});

export default CartBar;
