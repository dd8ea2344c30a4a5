import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { setCartLine } from "../../stores/cartStore";
import { SectionHeader } from "../ui";
import CartLineRow from "./CartLineRow";
import DishSheet from "./DishSheet";

/** The editable lines of Checkout. Each of `entries` is `{line, dish, isSoldOut}`. */
const CartLines = ({ restaurant, entries }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openDishId, setOpenDishId] = useState(null);
  const openEntry = entries.find(({ dish }) => dish.id === openDishId);

  const changeLine = (line, changes) => {
    setCartLine(restaurant, { ...line, ...changes });
    return true;
  };

  return (
    <View>
      <SectionHeader
        title={restaurant.name}
        actionTitle={t("food.checkout.addMore")}
        onActionPress={() => navigation.popTo("Menu", { restaurantId: restaurant.id })}
      />
      {entries.map(({ line, dish, isSoldOut }) => (
        <CartLineRow
          key={dish.id}
          dish={dish}
          line={line}
          isSoldOut={isSoldOut}
          onQuantityChange={(qty) => changeLine(line, { qty })}
          onPress={() => setOpenDishId(dish.id)}
        />
      ))}
      {openEntry && (
        <DishSheet
          dish={openEntry.dish}
          line={openEntry.line}
          unavailableReason={openEntry.isSoldOut ? t("food.soldOutNotice") : undefined}
          onSave={(changes) => changeLine(openEntry.line, changes)}
          onClose={() => setOpenDishId(null)}
        />
      )}
    </View>
  );
};

export default CartLines;
