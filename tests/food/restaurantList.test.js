import { screen, waitFor } from "@testing-library/react-native";

import RestaurantListScreen from "../../app/screens/food/RestaurantListScreen";
import { useCartStore } from "../../app/stores/cartStore";
import { advanceTime, enterText, fakeApi, pressButton, renderScreen } from "../support";
import { fillCart, RESTAURANT } from "./foodModels";

const SEARCH_LABEL = "Restaurant or dish";

const renderList = async (params) => {
  fakeApi.on("listRestaurants", { items: [{ ...RESTAURANT, distanceKm: 1.2, matchedDishNames: [] }] });
  await renderScreen(RestaurantListScreen, { params });
  await fillCart([]);
  await screen.findByText(RESTAURANT.name);
};

const listSentValues = (name) => fakeApi.getRequests("listRestaurants").map((request) => request.query[name]);

test("a restaurant shows its cuisine, distance and status", async () => {
  await renderList();

  expect(screen.getByRole("button", { name: "Dapur Bu Sari" })).toHaveTextContent(/Indonesian · 1.2 km.*Open/);
});

test("typing sends one search after a pause", async () => {
  await renderList();

  await enterText(SEARCH_LABEL, "sa");
  await enterText(SEARCH_LABEL, "sate ");
  await advanceTime(1000);

  expect(listSentValues("query").filter(Boolean)).toEqual(["sate"]);
});

test("a cuisine chip filters the list", async () => {
  await renderList();

  await pressButton("Padang");

  await waitFor(() => expect(listSentValues("cuisine")).toContain("padang"));
});

test("a promo's code is kept for checkout", async () => {
  await renderList({ promoCode: "KENYANG30" });

  expect(useCartStore.getState().promoCode).toBe("KENYANG30");
});
