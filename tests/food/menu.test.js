import { act, screen, waitFor } from "@testing-library/react-native";

import { navigationRef } from "../../app/navigation/navigationRef";
import MenuScreen from "../../app/screens/food/MenuScreen";
import { useCartStore } from "../../app/stores/cartStore";
import { enterText, fakeApi, getCurrentRoute, pressButton, renderScreen } from "../support";
import { buildLine, fillCart, FRIED_RICE, ICED_TEA, MENU, RESTAURANT } from "./foodModels";

const OTHER_RESTAURANT = { id: "other-restaurant", name: "Uni Lis" };
const OTHER_LINE = buildLine({ id: "other-dish", name: "Rendang", price: 27_000 });

const renderMenu = (menu = MENU, params = {}) => {
  fakeApi.on("getMenu", menu);
  return renderScreen(MenuScreen, { params: { restaurantId: RESTAURANT.id, ...params } });
};

const getCartLines = () => useCartStore.getState().lines;

test("the cart bar sums the added dishes", async () => {
  await renderMenu();

  await pressButton("Add Nasi Goreng to cart");
  await pressButton("Increase Nasi Goreng");
  await pressButton("Add Es Teh to cart");

  expect(screen.getByRole("button", { name: "View cart, 3 items, Rp56.000" })).toBeOnTheScreen();
});

test("a section chip shows only its dishes", async () => {
  await renderMenu();

  await pressButton("Minuman");

  expect(screen.queryByText("Nasi Goreng")).toBeNull();
  expect(screen.getByText("Es Teh")).toBeOnTheScreen();
});

test("a sold-out dish cannot be added", async () => {
  await renderMenu({ ...MENU, items: [{ ...FRIED_RICE, available: false }] });

  expect(await screen.findByText("Sold out")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Add Nasi Goreng to cart" })).toBeNull();
});

test("a closed restaurant can be browsed but not ordered from", async () => {
  await renderMenu({ ...MENU, restaurant: { ...RESTAURANT, isOpen: false } });

  expect(await screen.findByRole("button", { name: "Add Nasi Goreng to cart" })).toBeDisabled();
  expect(screen.getByText(/^Opens at/)).toBeOnTheScreen();
});

test("the dish sheet saves a trimmed note", async () => {
  await renderMenu();

  await pressButton(/^Nasi Goreng/);
  await enterText("Note for the restaurant", " Tidak pedas ");
  await pressButton("Add, Rp25.000");

  expect(getCartLines()).toEqual([buildLine(FRIED_RICE, { note: "Tidak pedas" })]);
});

test("closing the dish sheet asks before discarding a note", async () => {
  await renderMenu();
  await pressButton(/^Nasi Goreng/);
  await enterText("Note for the restaurant", "Tidak pedas");

  await pressButton("Close");

  expect(screen.getByText("Discard this note?")).toBeOnTheScreen();
});

test.each([
  ["Replace", [buildLine(FRIED_RICE)]],
  ["Cancel", [OTHER_LINE]],
])("adding to another restaurant's cart follows the answer %s", async (answer, expectedLines) => {
  await renderMenu();
  await fillCart([OTHER_LINE], OTHER_RESTAURANT);

  await pressButton("Add Nasi Goreng to cart");
  await pressButton(answer);

  expect(getCartLines()).toEqual(expectedLines);
});

test("the cart survives a restart", async () => {
  const { restartApp } = await renderMenu();
  await pressButton("Add Nasi Goreng to cart");

  await restartApp();

  expect(await screen.findByRole("button", { name: "View cart, 1 item, Rp25.000" })).toBeOnTheScreen();
});

test("a past order's items fill the cart and open Checkout", async () => {
  const repeatItems = [buildLine(FRIED_RICE, { price: 22_000, qty: 2, note: "Pedas" }), buildLine(ICED_TEA)];

  await renderMenu(MENU, { repeatItems });

  await screen.findByText("Es Teh", { includeHiddenElements: true });
  expect([getCurrentRoute().name, getCartLines()]).toEqual(["Checkout", repeatItems]);
});

test("repeating an order that is already in the cart asks nothing", async () => {
  const repeatItems = [buildLine(ICED_TEA)];
  await renderMenu();
  await fillCart(repeatItems);

  await act(async () => navigationRef.setParams({ repeatItems }));

  await waitFor(() => expect(getCurrentRoute().name).toBe("Checkout"));
});

test("repeating an order asks before it discards a dish", async () => {
  await renderMenu();
  await fillCart([buildLine(FRIED_RICE)]);

  await act(async () => navigationRef.setParams({ repeatItems: [buildLine(ICED_TEA)] }));

  expect(await screen.findByText("Replace your cart?")).toBeOnTheScreen();
});

test("a repeated order keeps its promo code", async () => {
  await renderMenu(MENU, { repeatItems: [buildLine(ICED_TEA)], repeatPromoCode: "KENYANG30" });

  await screen.findByText("Es Teh", { includeHiddenElements: true });
  expect(useCartStore.getState().promoCode).toBe("KENYANG30");
});
