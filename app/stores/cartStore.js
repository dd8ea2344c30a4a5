import { createUserStore } from "./createUserStore";

export const MAX_LINE_QUANTITY = 50;
export const MAX_LINE_COUNT = 50;

const EMPTY_CART = { restaurant: null, lines: [] };

/**
 * A line is `{menuItemId, name, price, qty, note}`, one per dish; `price` is the one that the user last saw.
 * `address` is the last delivery address. It overrides the current location only while `isAddressChosen`.
 * `dropoffNote` is null until the user types one.
 */
export const useCartStore = createUserStore(
  () => ({ ...EMPTY_CART, address: null, isAddressChosen: false, promoCode: null, dropoffNote: null }),
  {
    name: "cart",
    partialize: ({ restaurant, lines, address, isAddressChosen, dropoffNote }) => ({
      restaurant,
      lines,
      address,
      dropoffNote: lines.length > 0 ? dropoffNote : null,
      isAddressChosen: isAddressChosen && lines.length > 0,
    }),
  },
);

export const replaceCart = ({ id, name }, lines) =>
  useCartStore.setState(lines.length > 0 ? { restaurant: { id, name }, lines } : EMPTY_CART);

/** Adds or replaces the dish's line; a `qty` of 0 removes it. Lines of another restaurant are dropped. */
export const setCartLine = (restaurant, line) => {
  const cart = useCartStore.getState();
  const lines = cart.restaurant?.id === restaurant.id ? [...cart.lines] : [];
  const index = lines.findIndex(({ menuItemId }) => menuItemId === line.menuItemId);
  lines[index < 0 ? lines.length : index] = line;
  replaceCart(
    restaurant,
    lines.filter(({ qty }) => qty > 0),
  );
};

export const setCartPromoCode = (promoCode) => useCartStore.setState({ promoCode });

export const setCartDropoffNote = (dropoffNote) => useCartStore.setState({ dropoffNote });

export const chooseDeliveryAddress = (address) => useCartStore.setState({ address, isAddressChosen: true });

export const resetCart = () =>
  useCartStore.setState({ ...EMPTY_CART, isAddressChosen: false, promoCode: null, dropoffNote: null });
