import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import TopUpStatusScreen from "../../app/screens/wallet/TopUpStatusScreen";
import { advanceTime, buildModel, fakeApi, getCurrentRoute, pressButton, renderScreen } from "../support";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const TEN_MINUTES_MS = 10 * 60 * 1000;

const TOPUP = buildModel("TopupResponse", {
  amount: 100_000,
  status: "pending",
  instructions: buildModel("TopupInstructions", { paymentCode: "8808123456789012" }),
});

const renderTopup = async (fields) => {
  fakeApi.on("getTopup", { ...TOPUP, ...fields });
  await renderScreen(TopUpStatusScreen, { params: { topupId: TOPUP.id } });
  await screen.findByText("Rp100.000");
};

test("copies the payment code without spaces", async () => {
  await renderTopup();

  await pressButton("Copy number");

  expect(setStringAsync).toHaveBeenCalledWith("8808123456789012");
});

test("polling finds the confirmation", async () => {
  await renderTopup();
  fakeApi.on("getTopup", { ...TOPUP, status: "success" });

  await advanceTime(3000);

  expect(await screen.findByText("Top-up complete")).toBeOnTheScreen();
});

test("polling stops after 10 minutes and the top-up stays pending", async () => {
  await renderTopup();
  await advanceTime(TEN_MINUTES_MS);
  const requestCount = fakeApi.getRequests("getTopup").length;

  await advanceTime(9000);

  expect(fakeApi.getRequests("getTopup")).toHaveLength(requestCount);
  expect(screen.getByText(/We haven't received the payment yet/)).toBeOnTheScreen();
});

test("Check again finds a confirmation that arrived after polling stopped", async () => {
  await renderTopup();
  await advanceTime(TEN_MINUTES_MS);
  fakeApi.on("getTopup", { ...TOPUP, status: "success" });

  await pressButton("Check again");

  expect(await screen.findByText("Top-up complete")).toBeOnTheScreen();
});

test("an expired top-up hides its payment code", async () => {
  await renderTopup({ isExpired: true });

  expect(screen.getByText("Payment time is up")).toBeOnTheScreen();
  expect(screen.queryByText(/8808/)).toBeNull();
});

test("a failed top-up can be repeated with the same amount", async () => {
  await renderTopup({ status: "failed" });

  await pressButton("Top up again");

  expect(getCurrentRoute()).toMatchObject({ name: "TopUp", params: { amount: 100_000 } });
});
