import { fireEvent, screen } from "@testing-library/react-native";

import OrderDetailScreen from "../../app/screens/orders/OrderDetailScreen";
import OrderListScreen from "../../app/screens/orders/OrderListScreen";
import {
  buildNetworkError,
  fakeApi,
  getCurrentRoute,
  pressButton,
  renderApp,
  renderScreen,
  setOffline,
} from "../support";
import { buildOrder, FOOD_FIELDS, ORDER_ID, PARCEL_FIELDS } from "../support/buildOrder";

const RIDE = buildOrder("completed", { promoCode: "HEMAT20" });
const FOOD = buildOrder("completed", { ...FOOD_FIELDS, id: "1c2d3e4f-5a6b-4c7d-8e9f-0a1b2c3d4e50" });
const PARCEL = buildOrder("completed", PARCEL_FIELDS);

const stubPastOrders = (orders) =>
  fakeApi.on("listOrders", ({ query }) => ({
    items: orders.filter(({ kind }) => query.state === "past" && (!query.kind || query.kind === kind)),
  }));

test("an empty history offers a first booking", async () => {
  stubPastOrders([]);
  await renderScreen(OrderListScreen);

  await pressButton("Book a ride");

  expect(getCurrentRoute().name).toBe("RideBooking");
});

test("a filter lists only its service", async () => {
  stubPastOrders([RIDE, FOOD]);
  await renderScreen(OrderListScreen);
  await screen.findByText("Motorcycle");

  fireEvent.press(screen.getByLabelText("Food"));

  expect(await screen.findByText("2× Nasi Goreng")).toBeOnTheScreen();
  expect(screen.queryByText("Motorcycle")).toBeNull();
});

test("the end of the list loads the next page", async () => {
  fakeApi.on("listOrders", ({ query }) => {
    if (query.state === "active") return {};
    return query.cursor ? { items: [FOOD] } : { items: [RIDE], nextCursor: "page-2" };
  });
  await renderScreen(OrderListScreen);

  fireEvent(await screen.findByText("Motorcycle"), "endReached");

  expect(await screen.findByText("2× Nasi Goreng")).toBeOnTheScreen();
});

test("a listed order's details open offline", async () => {
  stubPastOrders([RIDE]);
  fakeApi.on("getOrder", buildNetworkError());
  await renderApp({ route: { name: "Main", params: { screen: "Orders" } } });
  await screen.findByText("Completed");
  await setOffline(true);

  await pressButton(/Stasiun Gambir/);

  expect(await screen.findByText("Fare (4.0 km)")).toBeOnTheScreen();
});

test.each([
  ["RideBooking", RIDE, { pickup: RIDE.pickup, dropoff: RIDE.dropoff, promoCode: null }],
  ["CourierBooking", PARCEL, { dropoff: PARCEL.dropoff, courier: PARCEL.courier }],
  ["Menu", FOOD, { restaurantId: FOOD.food.restaurantId, repeatItems: FOOD.food.items, repeatAddress: FOOD.dropoff }],
])("Order again opens %s with the order's choices", async (name, order, params) => {
  stubPastOrders([order]);
  await renderScreen(OrderListScreen);

  await pressButton("Order again");

  expect(getCurrentRoute()).toMatchObject({ name, params });
});

test("retrying a food order that found no driver keeps its promo code", async () => {
  stubPastOrders([buildOrder("no_driver", { ...FOOD_FIELDS, promoCode: "KENYANG30" })]);
  await renderScreen(OrderListScreen);

  await pressButton("Try again");

  expect(getCurrentRoute().params.repeatPromoCode).toBe("KENYANG30");
});

test("the details break down a food order's price", async () => {
  fakeApi.on("getOrder", buildOrder("completed", { ...FOOD_FIELDS, discount: 10_000, total: 48_000 }));

  await renderScreen(OrderDetailScreen, { params: { orderId: ORDER_ID } });

  expect(await screen.findByText("Delivery (4.0 km)")).toBeOnTheScreen();
  expect(screen.getByText("Rp8.000")).toBeOnTheScreen();
  expect(screen.getByText("−Rp10.000")).toBeOnTheScreen();
});
