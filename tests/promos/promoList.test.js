import { screen } from "@testing-library/react-native";

import PromoCarousel from "../../app/components/promos/PromoCarousel";
import PromoListScreen from "../../app/screens/promos/PromoListScreen";
import {
  advanceTime,
  buildModel,
  buildNetworkError,
  fakeApi,
  getCurrentRoute,
  pressButton,
  renderScreen,
  setOffline,
} from "../support";

const PROMO = buildModel("PromoResponse", {
  code: "HEMAT20",
  discountPct: 20,
  minSpend: 20_000,
  services: ["ride"],
  perUserLimit: 3,
  remainingUses: 2,
});

const stubPromos = (...items) => fakeApi.on("listPromos", { items, expiresInSeconds: 60 });

test("a promo shows its terms in plain words", async () => {
  stubPromos(PROMO);

  await renderScreen(PromoListScreen);

  for (const term of ["20% off rides", "Spend at least Rp20.000", "2 of 3 uses left"]) {
    expect(await screen.findByText(term)).toBeOnTheScreen();
  }
});

test("Use now opens the promo's service with its code", async () => {
  stubPromos(PROMO);
  await renderScreen(PromoListScreen);

  await pressButton("Use now");

  expect(getCurrentRoute()).toMatchObject({ name: "RideBooking", params: { promoCode: "HEMAT20" } });
});

test("cached promos are hidden offline once their day has ended", async () => {
  stubPromos(PROMO);
  await renderScreen(PromoListScreen);
  await screen.findByText("HEMAT20");
  fakeApi.on("listPromos", buildNetworkError());
  await setOffline(true);

  await advanceTime(61_000);

  expect(screen.queryByText("HEMAT20")).toBeNull();
});

test("the next day's promos replace today's at midnight", async () => {
  stubPromos(PROMO);
  await renderScreen(PromoListScreen);
  await screen.findByText("HEMAT20");
  stubPromos({ ...PROMO, code: "BESOK10" });

  await advanceTime(61_000);

  expect(await screen.findByText("BESOK10")).toBeOnTheScreen();
});

test("the carousel omits a promo without uses left", async () => {
  stubPromos(PROMO, buildModel("PromoResponse", { code: "HABIS", services: ["food"], remainingUses: 0 }));

  await renderScreen(PromoCarousel);

  await screen.findByText("HEMAT20");
  expect(screen.queryByText("HABIS")).toBeNull();
});
