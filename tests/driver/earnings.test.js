import { screen } from "@testing-library/react-native";

import EarningsScreen from "../../app/screens/driver/EarningsScreen";
import { buildModel, buildNetworkError, fakeApi, getCurrentRoute, pressButton, renderScreen } from "../support";

const TOTALS = { jobCount: 2, earning: 32_000, tips: 0, total: 32_000, cashKept: 20_000, walletChange: 12_000 };

const buildJobEarning = (fields) =>
  buildModel("JobEarningResponse", { fare: 20_000, commission: 4_000, earning: 16_000, total: 16_000, ...fields });

const renderEarnings = (fields) => {
  fakeApi.on("getEarnings", { today: TOTALS, week: { ...TOTALS, total: 96_000 }, ...fields });
  fakeApi.on("listJobEarnings", {
    items: [
      buildJobEarning({ dropoffText: "Monas", paymentMethod: "wallet", walletChange: 16_000 }),
      buildJobEarning({
        dropoffText: "Sarinah",
        paymentMethod: "cash",
        cashCollected: 20_000,
        cashKept: 20_000,
        walletChange: -4_000,
      }),
    ],
  });
  return renderScreen(EarningsScreen);
};

const findRow = async (label) => {
  let element = (await screen.findAllByText(label)).at(-1).parent;
  while (element.type !== "View") element = element.parent;
  return element;
};

test("explains why a wallet ride and a cash ride earn 32,000 and add 12,000 to the balance", async () => {
  await renderEarnings();

  expect(await findRow("Earned today")).toHaveTextContent(/Rp32\.000/);
  expect(await findRow("Cash you kept")).toHaveTextContent(/[-−]Rp20\.000/);
  expect(await findRow("Balance change")).toHaveTextContent(/\+Rp12\.000/);
  expect(screen.getByText(/You already hold the cash/)).toBeOnTheScreen();
});

test("shows the week's total", async () => {
  await renderEarnings();

  await pressButton("This week");

  expect(screen.getByText("Rp96.000")).toBeOnTheScreen();
});

test("a cash job's breakdown shows that its commission left the balance", async () => {
  await renderEarnings();

  await pressButton(/Sarinah/);

  expect(await findRow("Cash collected")).toHaveTextContent(/Rp20\.000/);
  expect(await findRow("Balance change")).toHaveTextContent(/[-−]Rp4\.000/);
});

test("commission debt leads to a top-up of that amount", async () => {
  await renderEarnings({ commissionDebt: 34_000, debtLevel: "warning", debtLimit: 50_000 });

  await pressButton("Top up");

  expect(getCurrentRoute()).toMatchObject({ name: "TopUp", params: { amount: 34_000 } });
});

test("a failed read shows Try again and no amount", async () => {
  fakeApi.on("getEarnings", buildNetworkError());
  fakeApi.on("listJobEarnings", buildNetworkError());

  await renderScreen(EarningsScreen);

  expect(await screen.findAllByRole("button", { name: "Try again" })).not.toHaveLength(0);
  expect(screen.queryByText(/Rp/)).toBeNull();
});
