import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

const getBookingRoute = (order) => {
  const { pickup, dropoff, paymentMethod } = order;
  // An order that found no driver has returned its promo use.
  const promoCode = order.status === "no_driver" ? order.promoCode : null;
  if (order.kind === "food") {
    const { restaurantId, items } = order.food;
    return ["Menu", { restaurantId, repeatItems: items, repeatAddress: dropoff, repeatPromoCode: promoCode }];
  }
  const trip = { pickup, dropoff, paymentMethod, promoCode };
  return order.kind === "courier"
    ? ["CourierBooking", { ...trip, courier: order.courier }]
    : ["RideBooking", { ...trip, vehicle: order.vehicle, pickupNote: order.pickupNote }];
};

/**
 * `openBookingForm` opens the booking form filled from `order`. The form quotes today's prices. `title` names the
 * action.
 */
export const useOrderAgain = (order) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    title: t(order.status === "no_driver" ? "common.retry" : "orders.orderAgain"),
    openBookingForm: () => navigation.navigate(...getBookingRoute(order)),
  };
};
