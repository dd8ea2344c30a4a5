import { useState } from "react";

import { createRideQuote } from "../../api/generated/operations";
import { useCheckout } from "../checkout/useCheckout";
import { useQuote } from "../checkout/useQuote";
import { useRouteStops } from "../checkout/useRouteStops";
import { useLocationNote } from "../places/useLocationNote";

const selectOption = (options, vehicle) => options?.find((option) => option.vehicle === vehicle) ?? options?.[0];

/** A ride booking's state. `prefill` may hold pickup, dropoff, vehicle, promoCode, paymentMethod and pickupNote. */
export const useRideBooking = (prefill = {}) => {
  const stops = useRouteStops(prefill);
  const [preferredVehicle, setVehicle] = useState(prefill.vehicle ?? "motorcycle");
  const [promoCode, setPromoCode] = useState(prefill.promoCode ?? null);
  const [pickupNote, setPickupNote] = useLocationNote(stops.pickup, prefill.pickupNote);
  const [dropoffNote] = useLocationNote(stops.dropoff);

  const body = { pickup: stops.pickup, dropoff: stops.dropoff, promoCode };
  const quoteQuery = useQuote({
    queryKey: ["ride", body],
    fetchQuote: (signal) => createRideQuote({ body, signal }),
    isEnabled: stops.isComplete,
  });
  const option = selectOption(quoteQuery.options, preferredVehicle);
  const checkout = useCheckout({
    scope: "ride",
    quoteQuery,
    option,
    initialPaymentMethod: prefill.paymentMethod,
    onRemovePromo: () => setPromoCode(null),
  });

  return {
    stops,
    quoteQuery,
    option,
    checkout,
    polyline: selectOption(quoteQuery.data?.options, preferredVehicle)?.polyline,
    vehicle: option?.vehicle ?? preferredVehicle,
    setVehicle,
    promoCode,
    setPromoCode,
    pickupNote,
    setPickupNote,
    confirmRide: () => checkout.placeOrder({ pickupNote: pickupNote.trim() || null, dropoffNote: dropoffNote || null }),
  };
};
