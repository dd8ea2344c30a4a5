import { act, screen } from "@testing-library/react-native";

import { navigationRef } from "../../app/navigation/navigationRef";
import TopUpScreen from "../../app/screens/wallet/TopUpScreen";
import {
  buildApiError,
  buildModel,
  enterText,
  fakeApi,
  getCurrentRoute,
  pressButton,
  pressRadio,
  renderScreen,
  setOffline,
} from "../support";

beforeEach(() => {
  fakeApi.on("getTopupOptions", {
    minAmount: 10_000,
    maxAmount: 1_000_000,
    channelsByMethod: { virtual_account: ["bca", "bri"], retail_outlet: ["alfamart", "indomaret"] },
  });
});

test("sends the chosen amount, method and channel", async () => {
  await renderScreen(TopUpScreen);

  await pressButton("Rp100.000");
  await pressRadio(/Convenience store/);
  await pressButton("Indomaret");
  await pressButton("Continue, Rp100.000");

  expect(fakeApi.getRequests("createTopup")[0].body).toEqual({
    amount: 100_000,
    method: "retail_outlet",
    channel: "indomaret",
  });
});

test("opens the instructions of the created top-up", async () => {
  const topup = buildModel("TopupResponse");
  fakeApi.on("createTopup", topup);
  await renderScreen(TopUpScreen, { params: { amount: 50_000 } });

  await pressButton("Continue, Rp50.000");

  expect(getCurrentRoute()).toMatchObject({ name: "TopUpStatus", params: { topupId: topup.id } });
});

test("raises a suggested amount to the minimum", async () => {
  await renderScreen(TopUpScreen, { params: { amount: 3_000 } });

  expect(await screen.findByLabelText("Amount")).toHaveDisplayValue("10.000");
});

test.each([
  ["", "Enter a whole amount, such as 50.000."],
  ["50.000,50", "Enter a whole amount, such as 50.000."],
  ["9999", "The minimum top-up is Rp10.000."],
  ["1000001", "That's over the balance limit. You can add up to Rp1.000.000."],
])("refuses %j without a request", async (text, expectedMessage) => {
  await renderScreen(TopUpScreen);

  await enterText("Amount", text);
  await pressButton(/^Continue/);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(fakeApi.getRequests("createTopup")).toEqual([]);
});

test("shows the server's refusal and keeps the amount", async () => {
  fakeApi.on(
    "createTopup",
    buildApiError(409, "balance_cap_exceeded", { availableAmount: 20_000, balanceCap: 20_000_000 }),
  );
  await renderScreen(TopUpScreen);

  await enterText("Amount", "50000");
  await pressButton(/^Continue/);

  expect(await screen.findByText(/You can add up to Rp20\.000\.$/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("50.000");
});

test("disables Continue while offline", async () => {
  await renderScreen(TopUpScreen);
  await enterText("Amount", "50000");

  await setOffline(true);

  expect(screen.getByRole("button", { name: /^Continue/ })).toBeDisabled();
});

describe("a top-up that is created after the user has left the form", () => {
  const getStackNames = () => navigationRef.getRootState().routes.map(({ name }) => name);

  const leaveDuringRequest = async (leaveForm) => {
    let resolveResponse;
    fakeApi.on("createTopup", () => new Promise((resolve) => (resolveResponse = resolve)));
    await renderScreen(TopUpScreen, { params: { amount: 50_000 } });
    await pressButton("Continue, Rp50.000");
    await act(async () => leaveForm());
    await act(async () => resolveResponse(buildModel("TopupResponse")));
  };

  test("opens above Home after Back", async () => {
    await leaveDuringRequest(() => navigationRef.goBack());

    expect(getStackNames()).toEqual(["Main", "TopUpStatus"]);
  });

  test("replaces the form, and not the screen above it", async () => {
    await leaveDuringRequest(() => navigationRef.navigate("Chat"));

    expect(getStackNames()).toEqual(["Main", "TopUpStatus", "Chat"]);
  });
});
