import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { MAX_LINE_QUANTITY } from "../../stores/cartStore";
import { Button, Stepper, Text } from "../ui";
import DishRow from "./DishRow";

const PHOTO_SIZE = 56;

const CartLineRow = ({ dish, line, isSoldOut, onQuantityChange, onPress }) => {
  const { t } = useTranslation();

  const control = isSoldOut ? (
    <Button
      variant="small"
      title={t("food.remove")}
      label={t("food.removeDish", { name: dish.name })}
      onPress={() => onQuantityChange(0)}
    />
  ) : (
    <Stepper label={dish.name} value={line.qty} max={MAX_LINE_QUANTITY} onChange={onQuantityChange} />
  );

  return (
    <DishRow
      dish={dish}
      amount={dish.price * line.qty}
      photoSize={PHOTO_SIZE}
      isSoldOut={isSoldOut}
      control={control}
      onPress={onPress}
    >
      {isSoldOut ? (
        <Text role="alert" variant="label" color="error">
          {t("food.checkout.lineSoldOut")}
        </Text>
      ) : (
        <Text variant="caption" color={line.note ? "textSecondary" : "brandText"} numberOfLines={3}>
          {line.note ? t("food.note.value", { note: line.note }) : t("food.note.add")}
        </Text>
      )}
      {!isSoldOut && dish.price !== line.price && (
        <Text role="alert" variant="caption" weight="semibold" color="pending" style={styles.priceChange}>
          {t("food.checkout.priceChanged", { previousPrice: line.price, price: dish.price })}
        </Text>
      )}
    </DishRow>
  );
};

const styles = StyleSheet.create({
  priceChange: {
    alignSelf: "flex-start",
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.pendingFill,
  },
});

export default CartLineRow;
