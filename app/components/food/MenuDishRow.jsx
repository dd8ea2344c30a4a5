import { useTranslation } from "react-i18next";

import { MAX_LINE_QUANTITY } from "../../stores/cartStore";
import { Badge, Button, Stepper, Text } from "../ui";
import DishRow from "./DishRow";

export const MENU_PHOTO_SIZE = 88;

const MenuDishRow = ({ dish, line, isRestaurantOpen, onQuantityChange, onPress }) => {
  const { t } = useTranslation();

  const renderControl = () => {
    if (!dish.available) return <Badge label={t("food.soldOut")} />;
    if (line) {
      const maxQuantity = isRestaurantOpen ? MAX_LINE_QUANTITY : line.qty;
      return <Stepper label={dish.name} value={line.qty} max={maxQuantity} onChange={onQuantityChange} />;
    }
    return (
      <Button
        variant="small"
        title={t("food.add")}
        label={t("food.addDish", { name: dish.name })}
        isDisabled={!isRestaurantOpen}
        onPress={() => onQuantityChange(1)}
      />
    );
  };

  return (
    <DishRow
      dish={dish}
      amount={dish.price}
      photoSize={MENU_PHOTO_SIZE}
      isSoldOut={!dish.available}
      control={renderControl()}
      onPress={onPress}
    >
      {dish.description ? (
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {dish.description}
        </Text>
      ) : null}
      {line?.note ? (
        <Text variant="caption" color="brandText" numberOfLines={1}>
          {t("food.note.value", { note: line.note })}
        </Text>
      ) : null}
    </DishRow>
  );
};

export default MenuDishRow;
