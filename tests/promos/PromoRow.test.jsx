import { screen } from "@testing-library/react-native";

import PromoRow from "../../app/components/promos/PromoRow";
import { buildApiError, buildModel, enterText, fakeApi, pressButton, pressRadio, renderScreen } from "../support";

const buildOffer = (code, fields) =>
  buildModel("PromoOffer", { promo: buildModel("PromoResponse", { code }), ...fields });

const renderRow = async (props) => {
  const onChange = jest.fn();
  fakeApi.on("rankPromos", {
    items: [
      buildOffer("HEMAT20", { discount: 4_000 }),
      buildOffer("JAUH35", { errorCode: "promo_below_min_spend", missingAmount: 8_000 }),
    ],
  });
  const option = { total: 20_000, discount: 0 };
  await renderScreen(() => <PromoRow service="ride" promoCode={null} option={option} onChange={onChange} {...props} />);
  return onChange;
};

test("advertises the best saving while no promo is chosen", async () => {
  await renderRow();

  expect(await screen.findByText("You could save Rp4.000")).toBeOnTheScreen();
});

test("ranks promos for the total before the current discount", async () => {
  await renderRow({ promoCode: "HEMAT20", option: { total: 16_000, discount: 4_000 } });

  await screen.findByText("Save Rp4.000");

  expect(fakeApi.getRequests("rankPromos")[0].query.total).toBe(20_000);
});

test("choosing a promo reports its code", async () => {
  const onChange = await renderRow();
  await pressButton(/Use a promo/);

  await pressRadio(/HEMAT20/);

  expect(onChange).toHaveBeenCalledWith("HEMAT20");
});

test("the picker says why a promo does not apply", async () => {
  await renderRow();

  await pressButton(/Use a promo/);

  expect(await screen.findByText("Add Rp8.000 more to use this promo.")).toBeOnTheScreen();
});

test("a refused code stays in the field with the reason", async () => {
  fakeApi.on("getPromoDiscount", buildApiError(409, "promo_unknown"));
  await renderRow();
  await pressButton(/Use a promo/);

  await enterText("Promo code", "diskon99");
  await pressButton("Apply");

  expect(await screen.findByText("We couldn't find that code. Check the spelling.")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("diskon99")).toBeOnTheScreen();
});

test("the row shows why the chosen promo stopped applying", async () => {
  await renderRow({ promoCode: "HEMAT20", option: { total: 20_000, discount: 0, promoErrorCode: "promo_sold_out" } });

  expect(await screen.findByText("This promo has run out.")).toBeOnTheScreen();
});
