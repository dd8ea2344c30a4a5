import { screen } from "@testing-library/react-native";

import { navigationRef } from "../../app/navigation/navigationRef";
import RideBookingScreen from "../../app/screens/ride/RideBookingScreen";
import {
  advanceTime,
  buildApiError,
  buildModel,
  buildNetworkError,
  buildTimeoutError,
  enterText,
  fakeApi,
  getCurrentRoute,
  pressButton,
  pressButtonWithoutWaiting,
  pressRadio,
  renderScreen,
  setOffline,
} from "../support";
import { ORDER_ID } from "../support/buildOrder";
import { createFakeLocationService } from "../support/fakeMapServices";
import { GAMBIR_STATION, GRAND_INDONESIA } from "../support/locations";

const CAR_QUOTE_ID = "1a0c6a52-3f0e-4c4b-9d55-0c1f6e2a9a01";
const CONFIRM_LABEL = "Book bike, Rp20.000";

const buildOption = (fields) =>
  buildModel("QuoteOption", {
    distanceKm: 4,
    durationSeconds: 840,
    discount: 0,
    expiresInSeconds: 300,
    polyline: "hbud@{lpjSv{Bvt@",
    ...fields,
  });
const MOTORCYCLE = buildOption({ vehicle: "motorcycle", fare: 20_000, total: 20_000 });
const CAR = buildOption({ quoteId: CAR_QUOTE_ID, vehicle: "car", fare: 33_000, total: 33_000, hasToll: true });

const renderBooking = (params, options) =>
  renderScreen(RideBookingScreen, {
    params: { pickup: GAMBIR_STATION, dropoff: GRAND_INDONESIA, ...params },
    ...options,
  });

const getOrderBodies = () => fakeApi.getRequests("createOrder").map(({ body }) => body);

beforeEach(() => {
  fakeApi.on("getWallet", { balance: 50_000, status: "active" });
  fakeApi.on("createRideQuote", { options: [MOTORCYCLE, CAR] });
  fakeApi.on("createOrder", { id: ORDER_ID });
});

test("shows the estimate of each vehicle", async () => {
  await renderBooking();

  expect(await screen.findByRole("radio", { name: "Rp20.000" })).toHaveTextContent(/Motorcycle4.0 km · 14 min/);
  expect(screen.getByRole("radio", { name: "Rp33.000" })).toHaveTextContent(/Car/);
});

test("uses the current location as the pickup", async () => {
  fakeApi.on("reverseGeocode", { name: GAMBIR_STATION.text, lat: GAMBIR_STATION.lat, lng: GAMBIR_STATION.lng });

  await renderBooking({ pickup: undefined });
  await screen.findByRole("button", { name: CONFIRM_LABEL });

  expect(fakeApi.getRequests("createRideQuote")[0].body.pickup).toEqual(GAMBIR_STATION);
});

test("asks for a manual pickup when location is denied", async () => {
  const location = createFakeLocationService({ permission: "denied" });

  await renderBooking({ pickup: undefined }, { services: { location } });

  expect(await screen.findByText(/Location access is off/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Book bike" })).toBeDisabled();
});

test("shows the toll notice only for the vehicle whose route has a toll", async () => {
  await renderBooking();
  await screen.findByRole("button", { name: CONFIRM_LABEL });
  expect(screen.queryByText(/toll road/)).toBeNull();

  await pressRadio("Car");

  expect(screen.getByText(/toll road/)).toBeOnTheScreen();
});

test("a vehicle's card says that tolls are extra", async () => {
  await renderBooking();

  expect(await screen.findByRole("radio", { name: "+ tolls" })).toHaveTextContent(/Car/);
});

test("selects the other vehicle when the preferred one has no route", async () => {
  fakeApi.on("createRideQuote", { options: [CAR] });

  await renderBooking();

  expect(await screen.findByRole("button", { name: "Book car, Rp33.000" })).toBeEnabled();
  expect(screen.getByRole("radio", { name: "Motorcycle" })).toBeDisabled();
});

test("orders the chosen vehicle with the payment method and the note", async () => {
  await renderBooking();
  await pressRadio("Rp33.000");
  await pressButton(/Payment method/);
  await pressRadio("Cash");
  await pressButton("Add a note for the driver");
  await enterText("Note for the driver", " South gate ");
  await pressButton("Done");

  await pressButton("Book car, Rp33.000");

  expect(getOrderBodies()).toEqual([
    { quoteId: CAR_QUOTE_ID, paymentMethod: "cash", pickupNote: "South gate", dropoffNote: null },
  ]);
});

test("leaves only Home and Tracking on the stack after booking", async () => {
  await renderBooking();

  await pressButton(CONFIRM_LABEL);

  expect(navigationRef.getRootState().routes).toMatchObject([
    { name: "Main" },
    { name: "Tracking", params: { orderId: ORDER_ID } },
  ]);
});

test("an insufficient balance leads to a top-up of the missing amount", async () => {
  fakeApi.on("createOrder", buildApiError(409, "insufficient_balance", { balance: 5_000, missingAmount: 15_000 }));
  await renderBooking();

  await pressButton(CONFIRM_LABEL);
  await pressButton("Top up");

  expect(getCurrentRoute()).toMatchObject({ name: "TopUp", params: { amount: 15_000 } });
});

test("a frozen wallet offers cash, and waits for another confirmation", async () => {
  fakeApi.on("createOrder", buildApiError(409, "wallet_frozen", { remainingSeconds: 600 }));
  await renderBooking();

  await pressButton(CONFIRM_LABEL);
  await pressButton("Pay in cash");

  expect(screen.getByRole("button", { name: /Payment method: Cash/ })).toBeOnTheScreen();
  expect(getOrderBodies()).toHaveLength(1);
});

test("a promo that is refused at order time can be removed", async () => {
  fakeApi.on("createOrder", buildApiError(409, "promo_limit_reached"));
  await renderBooking({ promoCode: "HEMAT20" });

  await pressButton(CONFIRM_LABEL);
  await pressButton("Remove promo");

  expect(fakeApi.getRequests("createRideQuote").at(-1).body.promoCode).toBeNull();
});

test("an active ride leads to its tracking", async () => {
  fakeApi.on("createOrder", buildApiError(409, "active_ride_exists", { orderId: ORDER_ID }));
  await renderBooking();

  await pressButton(CONFIRM_LABEL);
  await pressButton("View ride");

  expect(getCurrentRoute()).toMatchObject({ name: "Tracking", params: { orderId: ORDER_ID } });
});

test("an expired quote shows the new total without ordering again", async () => {
  fakeApi.on("createOrder", buildApiError(409, "quote_expired"));
  await renderBooking();
  await screen.findByRole("button", { name: CONFIRM_LABEL });
  fakeApi.on("createRideQuote", { options: [{ ...MOTORCYCLE, fare: 22_500, total: 22_500 }] });

  await pressButton(CONFIRM_LABEL);
  await pressButton("OK");

  expect(await screen.findByRole("button", { name: "Book bike, Rp22.500" })).toBeEnabled();
  expect(getOrderBodies()).toHaveLength(1);
});

test("replaces a quote before it expires", async () => {
  fakeApi.on("createRideQuote", { options: [{ ...MOTORCYCLE, expiresInSeconds: 35 }] });
  await renderBooking();
  await screen.findByRole("button", { name: CONFIRM_LABEL });
  fakeApi.on("createRideQuote", { options: [{ ...MOTORCYCLE, fare: 22_500, total: 22_500 }] });

  await advanceTime(6_000);

  expect(screen.getByRole("button", { name: "Book bike, Rp22.500" })).toBeEnabled();
});

test("says that it is checking after a timeout", async () => {
  fakeApi.on("createOrder", buildTimeoutError());
  await renderBooking();

  await pressButtonWithoutWaiting(CONFIRM_LABEL);

  expect(await screen.findByText("Checking whether your order went through…")).toBeOnTheScreen();
});

test("disables Confirm when the device goes offline", async () => {
  await renderBooking();
  await screen.findByRole("button", { name: CONFIRM_LABEL });

  await setOffline(true);

  expect(screen.getByRole("button", { name: CONFIRM_LABEL })).toBeDisabled();
});

test("a pickup far from any road offers to change the pickup", async () => {
  fakeApi.on("createRideQuote", buildApiError(409, "point_too_far_from_road", { pointIndex: 0 }));
  await renderBooking();

  await pressButtonWithoutWaiting("Change address");

  expect(getCurrentRoute()).toMatchObject({ name: "AddressSearch", params: { purpose: "pickup" } });
});

test("a failed quote can be retried", async () => {
  fakeApi.on("createRideQuote", buildNetworkError());
  await renderBooking();
  await advanceTime(2_000);
  fakeApi.on("createRideQuote", { options: [MOTORCYCLE, CAR] });

  await pressButton("Try again");

  expect(await screen.findByRole("button", { name: CONFIRM_LABEL })).toBeEnabled();
});
