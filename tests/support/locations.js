export const GAMBIR_STATION = { text: "Stasiun Gambir", lat: -6.17525, lng: 106.8307 };
export const GRAND_INDONESIA = { text: "Grand Indonesia", lat: -6.19505, lng: 106.8221 };

/** A place search result, which has a `name` and an `address` instead of a `text`. */
export const MONAS = { name: "Monumen Nasional", address: "Gambir", lat: -6.1754, lng: 106.8272 };
