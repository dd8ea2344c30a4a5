import { screen } from "@testing-library/react-native";

import HomeScreen from "../../app/screens/home/HomeScreen";
import { fakeApi, getCurrentRoute, networkError, pressButton, renderScreen } from "../support";

test.each([
  ["Ride", "RideBooking"],
  ["Food", "RestaurantList"],
  ["Courier", "CourierBooking"],
  ["Bills", "Bills"],
  ["Dramas", "Dramas"],
  ["Driver", "DriverMode"],
  ["Top up", "TopUp"],
  ["Transfer", "Transfer"],
  ["QR Pay", "QrPay"],
])("%s opens %s", async (buttonName, routeName) => {
  await renderScreen(HomeScreen);

  await pressButton(buttonName);

  expect(getCurrentRoute().name).toBe(routeName);
});

test("pressing a balance that failed to load retries", async () => {
  fakeApi.on("getWallet", networkError());
  await renderScreen(HomeScreen);
  await screen.findByText(/Tap to try again/, {}, { timeout: 5000 });
  fakeApi.on("getWallet", { balance: 248_500 });

  await pressButton(/Tap to try again/);

  expect(await screen.findByText("Rp248.500")).toBeOnTheScreen();
});
