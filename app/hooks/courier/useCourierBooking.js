import { useState } from "react";

import { createCourierQuote } from "../../api/generated/operations";
import { useCheckout } from "../checkout/useCheckout";
import { useQuote } from "../checkout/useQuote";
import { useRouteStops } from "../checkout/useRouteStops";
import { useLocationNote } from "../places/useLocationNote";
import { useDebouncedValue } from "../useDebouncedValue";
import { useParcelForm } from "./useParcelForm";

/** The state of a courier booking. `prefill` may hold pickup, dropoff, promoCode, paymentMethod and courier. */
export const useCourierBooking = (prefill = {}) => {
  const stops = useRouteStops(prefill);
  const form = useParcelForm(prefill.courier);
  const [promoCode, setPromoCode] = useState(prefill.promoCode ?? null);
  const [pickupNote] = useLocationNote(stops.pickup);
  const [dropoffNote] = useLocationNote(stops.dropoff);
  const weightKg = useDebouncedValue(form.weightKg);

  const body = { pickup: stops.pickup, dropoff: stops.dropoff, size: form.values.size, weightKg, promoCode };
  const quoteQuery = useQuote({
    queryKey: ["courier", body],
    fetchQuote: (signal) => createCourierQuote({ body, signal }),
    isEnabled: stops.isComplete && weightKg !== null,
  });
  // The quote fixes the order's weight, so it is unusable while the field shows another.
  const option = weightKg === form.weightKg ? quoteQuery.options?.[0] : undefined;
  const checkout = useCheckout({
    scope: "courier",
    quoteQuery,
    option,
    initialPaymentMethod: prefill.paymentMethod,
    onRemovePromo: () => setPromoCode(null),
  });

  const confirmParcel = () => {
    if (form.validateContacts()) {
      checkout.placeOrder({ courier: form.courier, pickupNote: pickupNote || null, dropoffNote: dropoffNote || null });
    }
  };

  return { stops, form, quoteQuery, option, checkout, promoCode, setPromoCode, confirmParcel };
};
