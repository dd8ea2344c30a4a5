import { useEffect } from "react";

import { resetCart, setCartDropoffNote, setCartPromoCode, useCartStore } from "../../stores/cartStore";
import { useCheckout } from "../checkout/useCheckout";
import { useLocationNote } from "../places/useLocationNote";
import { useDeliveryAddress } from "./useDeliveryAddress";
import { useFoodQuote } from "./useFoodQuote";
import { useMenu } from "./useMenu";

const describeLine = (line, { menu, lastOption, quoteError }) => {
  const menuItem = menu?.items.find(({ id }) => id === line.menuItemId);
  const quotedItem = lastOption?.items.find(({ menuItemId }) => menuItemId === line.menuItemId);
  const price = quotedItem?.price ?? menuItem?.price ?? line.price;
  return {
    line,
    dish: { ...menuItem, id: line.menuItemId, name: line.name, price },
    isSoldOut: quoteError?.code === "dish_unavailable" && quoteError.details.menuItemIds.includes(line.menuItemId),
  };
};

/** Everything that Checkout shows for a cart that is not empty. */
export const useFoodCheckout = () => {
  const { restaurant, lines, promoCode, dropoffNote: typedNote } = useCartStore();
  const delivery = useDeliveryAddress();
  const [savedAddressNote] = useLocationNote(delivery.address);
  const dropoffNote = typedNote ?? savedAddressNote;
  const { data: menu, refetch: refetchMenu } = useMenu(restaurant.id);
  const { quoteQuery, option, lastOption } = useFoodQuote(delivery.address);
  const quoteError = quoteQuery.error;

  const checkout = useCheckout({
    scope: "food",
    quoteQuery,
    option,
    onRemovePromo: () => setCartPromoCode(null),
    // An order from before a restart can resolve after the user has started a cart elsewhere.
    onPlaced: (order) => order.food.restaurantId === restaurant.id && resetCart(),
  });

  // The menu behind Checkout must show the same closure or sold-out dish.
  useEffect(() => {
    if (quoteError?.status === 409) refetchMenu();
  }, [quoteError, refetchMenu]);

  return {
    restaurant,
    entries: lines.map((line) => describeLine(line, { menu, lastOption, quoteError })),
    promoCode,
    delivery,
    dropoffNote,
    setDropoffNote: setCartDropoffNote,
    quoteQuery,
    option,
    lastOption,
    checkout,
    isCashRefused: lastOption?.isCashAllowed === false,
    placeOrder: () => checkout.placeOrder({ dropoffNote: dropoffNote.trim() || undefined }),
  };
};
