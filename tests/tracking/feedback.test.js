import { screen, waitFor } from "@testing-library/react-native";

import { buildApiError, enterText, fakeApi, getCurrentRoute, pressButton, pressRadio } from "../support";
import { buildOrder } from "../support/buildOrder";
import { renderTracking } from "./renderTracking";

const RATED_ORDER = buildOrder("completed", { version: 7, rating: 4, canRate: false });

beforeEach(async () => {
  fakeApi.on("rateOrder", RATED_ORDER);
  await renderTracking(buildOrder("completed"));
});

test("no rating or tip is preselected", () => {
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

test("a rating without a tip moves no money", async () => {
  await pressRadio("4 out of 5 stars");
  await pressButton("Send");

  await waitFor(() => expect(getCurrentRoute().name).toBe("Main"));
  expect(fakeApi.getRequests("rateOrder")).toMatchObject([{ body: { rating: 4 } }]);
  expect(fakeApi.getRequests("tipOrder")).toEqual([]);
});

test("a typed tip of 15.000 is sent as 15000", async () => {
  fakeApi.on("tipOrder", buildOrder("completed", { version: 7, tip: 15_000, canTip: false }));

  await pressButton("Other");
  await enterText("Tip amount", "15.000");
  await pressButton("Send with tip, Rp15.000");

  await waitFor(() => expect(fakeApi.getRequests("tipOrder")).toMatchObject([{ body: { amount: 15_000 } }]));
});

test("a tip above the limit is refused beside the field", async () => {
  await pressButton("Other");
  await enterText("Tip amount", "100001");
  await pressButton(/^Send with tip/);

  expect(screen.getByText("Enter Rp1.000 to Rp100.000.")).toBeOnTheScreen();
  expect(fakeApi.getRequests("tipOrder")).toEqual([]);
});

test("a tip above the balance keeps the rating and offers a top-up", async () => {
  fakeApi.on("tipOrder", buildApiError(409, "insufficient_balance", { missingAmount: 3_000 }));

  await pressRadio("4 out of 5 stars");
  await pressButton("Rp5.000");
  await pressButton("Send with tip, Rp5.000");

  expect(await screen.findByRole("button", { name: "Top up" })).toBeOnTheScreen();
  expect(screen.getByText("You rated Budi")).toBeOnTheScreen();
});
