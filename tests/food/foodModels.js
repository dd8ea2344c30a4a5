import { act } from "@testing-library/react-native";

import { chooseDeliveryAddress, replaceCart } from "../../app/stores/cartStore";
import { buildModel } from "../support";
import { GAMBIR_STATION } from "../support/locations";

export const RESTAURANT = buildModel("RestaurantResponse", {
  name: "Dapur Bu Sari",
  isOpen: true,
  isAcceptingOrders: true,
  opensAt: "17:00",
  closesAt: "02:00",
});

const buildDish = (fields) => buildModel("MenuItemResponse", { section: "Nasi", available: true, ...fields });

export const FRIED_RICE = buildDish({ name: "Nasi Goreng", price: 25_000 });
export const ICED_TEA = buildDish({ name: "Es Teh", price: 6_000, section: "Minuman" });
export const MENU = { restaurant: RESTAURANT, items: [FRIED_RICE, ICED_TEA] };

export const buildLine = ({ id, name, price }, fields) => ({
  menuItemId: id,
  name,
  price,
  qty: 1,
  note: "",
  ...fields,
});

export const fillCart = (lines, restaurant = RESTAURANT) =>
  act(async () => {
    chooseDeliveryAddress(GAMBIR_STATION);
    replaceCart(restaurant, lines);
  });
