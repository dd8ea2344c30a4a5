import { useTranslation } from "react-i18next";

import { MAX_LINE_COUNT, MAX_LINE_QUANTITY, replaceCart, setCartLine, useCartStore } from "../../stores/cartStore";
import { confirmAction } from "../../stores/dialogStore";
import { showToast } from "../../stores/toastStore";

const mergeOrderItems = (items) => {
  const linesByDishId = new Map();
  for (const { menuItemId, name, price, qty, note } of items) {
    const line = linesByDishId.get(menuItemId) ?? { qty: 0 };
    const mergedNote = line.note || note || "";
    const mergedQty = Math.min(line.qty + qty, MAX_LINE_QUANTITY);
    linesByDishId.set(menuItemId, { menuItemId, name, price, qty: mergedQty, note: mergedNote });
  }
  return [...linesByDishId.values()];
};

const isSameLine = (first, second) =>
  first.menuItemId === second.menuItemId && first.qty === second.qty && first.note === second.note;

/** The cart's lines at `restaurant`. Both changes ask before discarding lines, and resolve to true if applied. */
export const useRestaurantCart = (restaurant) => {
  const { t } = useTranslation();
  const cartRestaurant = useCartStore((cart) => cart.restaurant);
  const cartLines = useCartStore((cart) => cart.lines);
  const isOtherRestaurant = cartRestaurant !== null && cartRestaurant.id !== restaurant?.id;
  const lines = isOtherRestaurant ? [] : cartLines;
  const findLine = (dish) => lines.find((line) => line.menuItemId === dish.id);

  const confirmReplacement = () =>
    confirmAction({
      illustration: "cart",
      title: t("food.cart.replaceTitle"),
      message: t("food.cart.replaceMessage", { restaurantName: cartRestaurant.name }),
      confirmTitle: t("food.cart.replace"),
    });

  const changeDish = async (dish, changes) => {
    const line = findLine(dish);
    if (!line && lines.length >= MAX_LINE_COUNT) {
      showToast({ tone: "warning", message: t("food.cart.full", { maxCount: MAX_LINE_COUNT }) });
      return false;
    }
    if (isOtherRestaurant && !(await confirmReplacement())) return false;
    setCartLine(restaurant, { note: "", ...line, menuItemId: dish.id, name: dish.name, price: dish.price, ...changes });
    return true;
  };

  /** Lines keep the order's prices, so that Checkout points out the ones that have changed. */
  const restoreOrderItems = async (items) => {
    const orderLines = mergeOrderItems(items);
    const discardsLine = cartLines.some((line) => !orderLines.some((orderLine) => isSameLine(line, orderLine)));
    if (discardsLine && !(await confirmReplacement())) return false;
    replaceCart(restaurant, orderLines);
    return true;
  };

  return { lines, findLine, changeDish, restoreOrderItems };
};
