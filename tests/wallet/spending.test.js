import { screen } from "@testing-library/react-native";

import SpendingScreen from "../../app/screens/wallet/SpendingScreen";
import WalletScreen from "../../app/screens/wallet/WalletScreen";
import { buildNetworkError, fakeApi, pressButton, renderScreen } from "../support";

const JANUARY = {
  month: "2027-01",
  previousMonth: "2026-12",
  total: 96_000,
  promoSavings: 4_000,
  services: [
    { service: "food", amount: 60_000, paymentCount: 1 },
    { service: "ride", amount: 36_000, paymentCount: 2 },
  ],
};

beforeEach(() => fakeApi.on("getSpendingSummary", JANUARY));

test("Wallet shows the month's total and the promo savings", async () => {
  await renderScreen(WalletScreen);

  expect(await screen.findByText("Rp96.000")).toBeOnTheScreen();
  expect(screen.getByText("Saved Rp4.000 with promos")).toBeOnTheScreen();
});

test("a failed read does not claim that nothing was spent", async () => {
  fakeApi.on("getSpendingSummary", buildNetworkError());

  await renderScreen(SpendingScreen);

  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
  expect(screen.queryByText("No spending yet")).toBeNull();
});

test("the previous month is requested from the server", async () => {
  await renderScreen(SpendingScreen);
  await screen.findByText("2 payments");
  fakeApi.on("getSpendingSummary", { month: "2026-12", nextMonth: "2027-01" });

  await pressButton("Previous month");

  expect(await screen.findByText("No spending yet")).toBeOnTheScreen();
  expect(screen.getByText("Dec 2026")).toBeOnTheScreen();
  expect(fakeApi.getRequests("getSpendingSummary").at(-1).query).toEqual({ month: "2026-12" });
});
