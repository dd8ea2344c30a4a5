import { screen } from "@testing-library/react-native";

import {
  advanceTime,
  buildApiError,
  buildNetworkError,
  enterText,
  fakeApi,
  fakeSocketServer,
  getCurrentRoute,
  pressButton,
  pressRadio,
  setAppState,
  setOffline,
} from "../support";
import { buildDriverLocation, buildOrder, FOOD_FIELDS, PARCEL_FIELDS } from "../support/buildOrder";
import { renderTracking } from "./renderTracking";

const findHeading = (name) => screen.findByRole("heading", { name });

describe("status", () => {
  test.each([
    ["Finding you a driver", buildOrder("searching")],
    ["Finding another driver", buildOrder("searching", { timeline: buildOrder("accepted").timeline })],
    ["Budi is on the way", buildOrder("accepted")],
    ["Your parcel is on its way", buildOrder("picked_up", PARCEL_FIELDS)],
    ["Waiting for the restaurant", buildOrder("searching", { ...FOOD_FIELDS, restaurantStatus: "pending" })],
    ["We're reviewing your order", buildOrder("picked_up", { isUnderReview: true })],
  ])("shows “%s”", async (title, order) => {
    await renderTracking(order);

    expect(await findHeading(title)).toBeOnTheScreen();
  });

  test("shows the driver's name, rating, vehicle and plate", async () => {
    await renderTracking(buildOrder("accepted"));

    expect(screen.getByLabelText("Budi Santoso, Rated 4.9 out of 5, Honda Vario, Plate B 3821 KQZ")).toBeOnTheScreen();
  });

  test("follows the restaurant's steps", async () => {
    await renderTracking(buildOrder("accepted", FOOD_FIELDS));

    await fakeSocketServer.emit(
      "order:status",
      buildOrder("accepted", { ...FOOD_FIELDS, restaurantStatus: "ready", version: 3 }),
    );

    expect(await screen.findByText("Your food is ready for pickup.")).toBeOnTheScreen();
  });

  test("a rejected order shows the cause and the refund", async () => {
    await renderTracking(
      buildOrder("cancelled", { ...FOOD_FIELDS, cancelCause: "restaurant_rejected", cancelReason: "Stok habis" }),
    );

    expect(screen.getByText("The restaurant couldn't take your order. Reason: Stok habis")).toBeOnTheScreen();
    expect(screen.getByText("Rp58.000 is back in your balance.")).toBeOnTheScreen();
  });

  test("a retry after no driver keeps the trip and the promo", async () => {
    const order = buildOrder("no_driver", { promoCode: "HEMAT20" });
    await renderTracking(order);

    await pressButton("Try again");

    expect(getCurrentRoute()).toMatchObject({
      name: "RideBooking",
      params: { pickup: order.pickup, dropoff: order.dropoff, vehicle: "motorcycle", promoCode: "HEMAT20" },
    });
  });

  test("refetches on return from the background when the socket is unresponsive", async () => {
    await renderTracking(buildOrder("accepted"));
    await setAppState("background");
    fakeSocketServer.silenceConnections();
    fakeApi.on("getOrder", buildOrder("picked_up"));

    await setAppState("active");

    expect(await findHeading("Heading to your destination")).toBeOnTheScreen();
  });
});

describe("driver location", () => {
  test("ignores a position that is older than the last one", async () => {
    await renderTracking(buildOrder("accepted"));

    await fakeSocketServer.replay([
      { type: "driver:location", data: buildDriverLocation(10, { etaSeconds: 180 }) },
      { type: "driver:location", data: buildDriverLocation(5, { etaSeconds: 240 }) },
    ]);
    expect(screen.getByLabelText("Arrives in 3 min")).toBeOnTheScreen();

    await fakeSocketServer.emit("driver:location", buildDriverLocation(15, { etaSeconds: 120 }));
    expect(screen.getByLabelText("Arrives in 2 min")).toBeOnTheScreen();
  });

  test("shows Reconnecting after 30 s without a location", async () => {
    await renderTracking(buildOrder("accepted"));
    await fakeSocketServer.emit("driver:location", buildDriverLocation(0));

    await advanceTime(29_000);
    expect(screen.queryByText("Reconnecting")).toBeNull();

    await advanceTime(3_000);
    expect(screen.getByText("Reconnecting")).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Arrives in/)).toBeNull();
  });

  test("a new location ends Reconnecting", async () => {
    await renderTracking(buildOrder("accepted", { driverLocation: buildDriverLocation(0, { ageSeconds: 40 }) }));
    await screen.findByText("Reconnecting");

    await fakeSocketServer.emit("driver:location", buildDriverLocation(41));

    expect(screen.queryByText("Reconnecting")).toBeNull();
  });
});

describe("cancellation", () => {
  const openReasons = async () => {
    await renderTracking(buildOrder("accepted"));
    await pressButton("Cancel order");
  };

  test("sends a typed reason", async () => {
    fakeApi.on("cancelOrder", buildOrder("cancelled", { cancelCause: "customer", version: 3 }));
    await openReasons();

    await pressRadio(/Another reason/);
    await enterText("Tell us more (optional)", " Hujan deras ");
    await pressButton("Yes, cancel");

    expect(await findHeading("Order cancelled")).toBeOnTheScreen();
    expect(fakeApi.getRequests("cancelOrder")).toMatchObject([{ body: { reason: "Hujan deras" } }]);
  });

  test("a failed request keeps the chosen reason", async () => {
    fakeApi.on("cancelOrder", buildNetworkError());
    await openReasons();

    await pressRadio(/My plans changed/);
    await pressButton("Yes, cancel");

    expect(await screen.findByRole("alert")).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: /My plans changed/ })).toBeChecked();
  });

  test("a refusal is explained and shows the current status", async () => {
    fakeApi.on("cancelOrder", buildApiError(409, "order_not_cancellable"));
    await openReasons();
    fakeApi.on("getOrder", buildOrder("arrived_pickup"));

    await pressButton("Yes, cancel");

    expect(await findHeading("Budi has arrived")).toBeOnTheScreen();
    expect(await screen.findByText("This order can no longer be cancelled.")).toBeOnTheScreen();
  });

  test("is disabled offline", async () => {
    await renderTracking(buildOrder("searching"));

    await setOffline(true);

    expect(screen.getByRole("button", { name: "Cancel order" })).toBeDisabled();
  });
});
