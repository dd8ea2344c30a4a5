import { act, screen } from "@testing-library/react-native";

import HomeScreen from "../../app/screens/home/HomeScreen";
import { navigateToDrawer } from "../../app/navigation/navigationRef";
import { buildJob, ONLINE_FIELDS, stubDriver } from "../driver/driverModels";
import { buildNetworkError, fakeApi, getCurrentRoute, pressButton, renderApp, renderScreen } from "../support";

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
  fakeApi.on("getWallet", buildNetworkError());
  await renderScreen(HomeScreen);
  await screen.findByText(/Tap to try again/);
  fakeApi.on("getWallet", { balance: 248_500 });

  await pressButton(/Tap to try again/);

  expect(await screen.findByText("Rp248.500")).toBeOnTheScreen();
});

test("a driver returns from Home to the active job", async () => {
  stubDriver({ ...ONLINE_FIELDS, activeJob: buildJob("accepted") });
  await renderApp();
  await screen.findByRole("heading", { name: /^Pick up/ });
  await act(async () => navigateToDrawer("Home"));

  await pressButton(/Pick up/);

  expect(getCurrentRoute().name).toBe("DriverMode");
});
