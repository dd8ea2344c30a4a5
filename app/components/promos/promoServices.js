export const PROMO_SERVICES = {
  ride: { route: "RideBooking", illustration: "motorcycle", gradient: "purple" },
  food: { route: "RestaurantList", illustration: "noodles", gradient: "green" },
  courier: { route: "CourierBooking", illustration: "parcel", gradient: "blue" },
};

const MULTI_SERVICE_ARTWORK = { illustration: "ticket", gradient: "purple" };

export const getPromoArtwork = ({ services }) =>
  services.length === 1 ? PROMO_SERVICES[services[0]] : MULTI_SERVICE_ARTWORK;

export const isPromoUsable = (promo) => promo.remainingUses > 0 && !promo.isSoldOut;
