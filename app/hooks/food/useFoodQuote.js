import { isRefusal } from "../../api/ApiError";
import { createFoodQuote } from "../../api/generated/operations";
import { useCartStore } from "../../stores/cartStore";
import { copyLocation } from "../../utils/places";
import { useQuote } from "../checkout/useQuote";
import { useDebouncedValue } from "../useDebouncedValue";

/**
 * Quotes the cart. `option` is defined only while it matches the cart and can be ordered.
 * `lastOption` stays on screen while the next quote loads.
 */
export const useFoodQuote = (address) => {
  const { restaurant, lines, promoCode } = useCartStore();
  const quotedLines = useDebouncedValue(lines);
  const body = {
    restaurantId: restaurant.id,
    items: quotedLines.map(({ menuItemId, qty, note }) => ({ menuItemId, qty, note })),
    dropoff: address && copyLocation(address),
    promoCode,
  };
  const quoteQuery = useQuote({
    queryKey: ["food", body],
    fetchQuote: (signal) => createFoodQuote({ body, signal }),
    isEnabled: Boolean(address),
  });
  const isRefused = quoteQuery.isError && isRefusal(quoteQuery.error);

  return {
    quoteQuery,
    option: isRefused || quotedLines !== lines ? undefined : quoteQuery.options?.[0],
    lastOption: isRefused ? undefined : quoteQuery.data?.options[0],
  };
};
