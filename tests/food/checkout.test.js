import { screen, waitFor } from "@testing-library/react-native";

import CheckoutScreen from "../../app/screens/food/CheckoutScreen";
import { useCartStore } from "../../app/stores/cartStore";
import { buildApiError, buildModel, enterText, fakeApi, pressButton, renderScreen, setOffline } from "../support";
import { buildLine, fillCart, FRIED_RICE, ICED_TEA, MENU, RESTAURANT } from "./foodModels";

const LINE = buildLine(FRIED_RICE);
const QUOTE = {
  items: [LINE],
  subtotal: 25_000,
  fare: 8_000,
  total: 33_000,
  expiresInSeconds: 300,
  isCashAllowed: true,
};

const renderCheckout = async (quote, lines = [LINE]) => {
  fakeApi.on("getMenu", MENU);
  fakeApi.on("createFoodQuote", quote);
  const app = await renderScreen(CheckoutScreen);
  await fillCart(lines);
  return app;
};

const getOrderButton = () => screen.getByRole("button", { name: /^Order/ });

test("shows the server's subtotal, delivery fee and total", async () => {
  await renderCheckout(QUOTE);

  expect(await screen.findByRole("button", { name: "Order, Rp33.000" })).toBeEnabled();
  expect(screen.getByText("Rp8.000")).toBeOnTheScreen();
});

test("a changed price is shown on its line", async () => {
  await renderCheckout({ ...QUOTE, items: [{ ...LINE, price: 30_000 }] });

  expect(await screen.findByText("Price changed from Rp25.000 to Rp30.000")).toBeOnTheScreen();
});

test("a sold-out dish blocks the order and offers its removal", async () => {
  const refusal = buildApiError(409, "dish_unavailable", { menuItemIds: [ICED_TEA.id] });

  await renderCheckout(refusal, [LINE, buildLine(ICED_TEA)]);

  expect(await screen.findByRole("button", { name: "Remove Es Teh" })).toBeOnTheScreen();
  expect(getOrderButton()).toBeDisabled();
});

test("a restaurant that closes after the quote blocks the order", async () => {
  await renderCheckout(QUOTE);
  await screen.findByRole("button", { name: "Order, Rp33.000" });
  fakeApi.on("createOrder", buildApiError(409, "restaurant_closed"));
  fakeApi.on("createFoodQuote", buildApiError(409, "restaurant_closed"));

  await pressButton(/^Order/);
  await pressButton("OK");

  expect(await screen.findByText("This restaurant has closed. Your cart is saved.")).toBeOnTheScreen();
  expect(getOrderButton()).toBeDisabled();
});

test("an edited cart cannot be ordered at its previous quote", async () => {
  await renderCheckout(QUOTE);
  await screen.findByRole("button", { name: "Order, Rp33.000" });
  fakeApi.on("createFoodQuote", () => new Promise(() => {}));

  await pressButton("Increase Nasi Goreng");

  expect(getOrderButton()).toBeDisabled();
});

test("cash is unavailable above the cash limit", async () => {
  await renderCheckout({ ...QUOTE, isCashAllowed: false, maxCashSubtotal: 150_000 });
  await screen.findByRole("button", { name: "Order, Rp33.000" });

  await pressButton(/^Payment method/);

  expect(screen.getByRole("radio", { name: /Cash is only for food up to Rp150.000/ })).toBeDisabled();
});

test("ordering is disabled offline", async () => {
  await renderCheckout(QUOTE);
  await screen.findByRole("button", { name: "Order, Rp33.000" });

  await setOffline(true);

  expect(getOrderButton()).toBeDisabled();
});

test("the driver's note survives a restart", async () => {
  const { restartApp } = await renderCheckout(QUOTE);
  await enterText("Note for the driver", "Pagar hitam");

  await restartApp();

  expect(await screen.findByLabelText("Note for the driver")).toHaveDisplayValue("Pagar hitam");
});

test("an order carries the driver's note and empties the cart", async () => {
  fakeApi.on("createOrder", { food: buildModel("FoodDetail", { restaurantId: RESTAURANT.id }) });
  await renderCheckout(QUOTE);
  await enterText("Note for the driver", "Pagar hitam");

  await pressButton("Order, Rp33.000");

  await waitFor(() => expect(useCartStore.getState().lines).toEqual([]));
  expect(fakeApi.getRequests("createOrder")[0].body.dropoffNote).toBe("Pagar hitam");
});

const QUOTE_WITH_UNUSABLE_PROMO = {
  ...QUOTE,
  promoCode: "KENYANG30",
  promoErrorCode: "promo_sold_out",
  quoteIdWithoutPromo: "6f1c1a52-6f0e-4c55-9d0c-0d1f4f7f8a11",
};

test("the order button says that an unusable promo is left out", async () => {
  await renderCheckout(QUOTE_WITH_UNUSABLE_PROMO);

  expect(await screen.findByText("This price is without promo KENYANG30.")).toBeOnTheScreen();
});

test("one tap orders without an unusable promo", async () => {
  fakeApi.on("createOrder", { food: buildModel("FoodDetail", { restaurantId: RESTAURANT.id }) });
  await renderCheckout(QUOTE_WITH_UNUSABLE_PROMO);

  await pressButton("Order, Rp33.000");

  expect(fakeApi.getRequests("createOrder")[0].body.quoteId).toBe(QUOTE_WITH_UNUSABLE_PROMO.quoteIdWithoutPromo);
});
