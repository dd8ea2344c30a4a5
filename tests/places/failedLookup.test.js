import { screen } from "@testing-library/react-native";

import RestaurantListScreen from "../../app/screens/food/RestaurantListScreen";
import RideBookingScreen from "../../app/screens/ride/RideBookingScreen";
import { buildTimeoutError, fakeApi, pressButton, renderScreen } from "../support";

test.each([
  ["a ride's pickup", RideBookingScreen],
  ["the delivery address", RestaurantListScreen],
])("a failed request for %s can be repeated", async (_, Screen) => {
  fakeApi.on("reverseGeocode", buildTimeoutError());
  await renderScreen(Screen);
  await screen.findByRole("button", { name: "Try again" });
  fakeApi.on("reverseGeocode", { name: "Stasiun Gambir", lat: -6.17525, lng: 106.8307 });

  await pressButton("Try again");

  expect(await screen.findByRole("button", { name: /Stasiun Gambir/ })).toBeOnTheScreen();
});
