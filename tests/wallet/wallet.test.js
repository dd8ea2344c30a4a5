import { act, fireEvent, screen } from "@testing-library/react-native";
import { FlatList } from "react-native";

import WalletScreen from "../../app/screens/wallet/WalletScreen";
import {
  advanceTime,
  buildModel,
  buildNetworkError,
  fakeApi,
  fakeSocketServer,
  getCurrentRoute,
  pressButton,
  renderScreen,
  setOffline,
} from "../support";
import { buildOrder } from "../support/buildOrder";

const buildTransaction = (fields) =>
  buildModel("TransactionResponse", { type: "payment", source: "food", status: "success", amount: 64_000, ...fields });

const renderHistory = (...items) => {
  fakeApi.on("listTransactions", { items });
  return renderScreen(WalletScreen);
};

const emitWalletUpdate = () => fakeSocketServer.emit("wallet:update", buildModel("WalletTotals"));

beforeEach(() => {
  fakeApi.on("getWallet", { balance: 248_500 });
});

describe("balance", () => {
  test("shows the held amount", async () => {
    fakeApi.on("getWallet", { heldAmount: 16_000 });

    await renderHistory();

    expect(await screen.findByText("Rp16.000 is held for transactions in progress")).toBeOnTheScreen();
  });

  test("counts the orders for which the amount is held", async () => {
    fakeApi.on("getWallet", { heldAmount: 16_000 });
    fakeApi.on("listOrders", { items: [buildOrder("searching", { paymentMethod: "wallet", total: 16_000 })] });

    await renderHistory();

    expect(await screen.findByText("Rp16.000 is held for 1 active order")).toBeOnTheScreen();
  });

  test("a wallet:update event refreshes it", async () => {
    await renderHistory();
    await screen.findByText("Rp248.500");
    fakeApi.on("getWallet", { balance: 348_500 });

    await emitWalletUpdate();

    expect(await screen.findByText("Rp348.500")).toBeOnTheScreen();
  });

  test("a failed read without a cache shows no amount", async () => {
    fakeApi.on("getWallet", buildNetworkError());

    await renderHistory();

    expect(await screen.findByText("Couldn't load. Tap to try again.")).toBeOnTheScreen();
    expect(screen.queryByText(/Rp/)).toBeNull();
  });

  test("a failed refetch keeps the cached amount and dates it", async () => {
    await renderHistory();
    await screen.findByText("Rp248.500");
    fakeApi.on("getWallet", buildNetworkError());

    await emitWalletUpdate();

    expect(await screen.findByText("Couldn't load the latest. Updated at 09:41.")).toBeOnTheScreen();
    expect(screen.getByText("Rp248.500")).toBeOnTheScreen();
  });

  test("the offline banner dates the cache", async () => {
    await renderHistory();
    await screen.findByText("Rp248.500");

    await setOffline(true);

    expect(screen.getByText("No internet. Updated at 09:41.")).toBeOnTheScreen();
  });
});

test("shows how long payouts stay blocked after a PIN reset", async () => {
  fakeApi.on("getWallet", { payoutsBlockedForSeconds: 7200 });

  await renderHistory();

  expect(await screen.findByText(/After your PIN reset, .* work again in 2 h/)).toBeOnTheScreen();
});

describe("freeze", () => {
  test("shows the end time", async () => {
    fakeApi.on("getWallet", { status: "frozen", frozenForSeconds: 1800 });

    await renderHistory();

    expect(await screen.findByText(/You can spend again at 10:11/)).toBeOnTheScreen();
  });

  test("the notice disappears when the freeze ends", async () => {
    fakeApi.on("getWallet", { status: "frozen", frozenForSeconds: 5 });
    await renderHistory();
    await screen.findByText("Wallet frozen");
    fakeApi.on("getWallet", { status: "active" });

    await advanceTime(6000);

    expect(screen.queryByText("Wallet frozen")).toBeNull();
  });
});

describe("history", () => {
  test.each([
    [{ source: "ride", variant: "car", title: "Monas", status: "pending" }, /^Car to Monas.*\u2212Rp64\.000.*Held$/],
    [{ title: "Dapur Bu Sari", status: "failed" }, /^Dapur Bu Sari.*Returned$/],
    [{ type: "transfer_in", source: "transfer", isCredit: true, counterpartyName: "Dewi" }, /^From Dewi.*\+Rp64\.000$/],
    [{ type: "transfer_out", source: "transfer" }, /^Transfer sent/],
    [{ source: "bill", variant: "unreleased_category" }, /^Bill/],
    [{ type: "refund", source: "bill", variant: "electricity", isCredit: true }, /^Refund.*Electricity/],
  ])("describes %j", async (fields, expectedName) => {
    await renderHistory(buildTransaction(fields));

    expect(await screen.findByRole("button", { name: expectedName })).toBeOnTheScreen();
  });

  test("has one heading per day", async () => {
    const timestamps = ["2027-01-11T09:00:00", "2027-01-11T08:00:00", "2027-01-10T19:00:00"];

    await renderHistory(
      ...timestamps.map((timestamp) => buildTransaction({ createdAt: new Date(timestamp).toISOString() })),
    );

    expect(await screen.findAllByRole("heading", { name: /Today|Yesterday/ })).toHaveLength(2);
  });

  test("the Transfers filter requests both directions and withdrawals", async () => {
    await renderHistory();

    await pressButton("Transfers");

    expect(fakeApi.getRequests("listTransactions").at(-1).query.type).toEqual([
      "transfer_in",
      "transfer_out",
      "withdrawal",
    ]);
  });

  test("loads the next page at the end of the list", async () => {
    fakeApi.on("listTransactions", ({ query }) =>
      query.cursor
        ? { items: [buildTransaction({ title: "Second page" })] }
        : { items: [buildTransaction({ title: "First page" })], nextCursor: "next" },
    );
    await renderScreen(WalletScreen);
    await screen.findByText("First page");
    await advanceTime(100);

    await act(async () => fireEvent(screen.UNSAFE_getByType(FlatList), "endReached"));

    expect(await screen.findByText("Second page")).toBeOnTheScreen();
  });

  test("a failed read offers a retry in place of the empty state", async () => {
    fakeApi.on("listTransactions", buildNetworkError());
    await renderScreen(WalletScreen);
    await screen.findByText("Couldn't load this");
    fakeApi.on("listTransactions", { items: [] });

    await pressButton("Try again");

    expect(await screen.findByText("No transactions yet")).toBeOnTheScreen();
  });
});

describe("detail sheet", () => {
  test.each([
    [{ source: "bill" }, "View receipt", "BillReceipt", "paymentId"],
    [{ source: "ride" }, "View order", "OrderDetail", "orderId"],
    [{ source: "ride", status: "pending" }, "View order", "Tracking", "orderId"],
    [{ type: "topup", source: "topup", status: "pending" }, "See how to pay", "TopUpStatus", "topupId"],
  ])("for %j, %s opens %s", async (fields, buttonName, routeName, paramName) => {
    const transaction = buildTransaction(fields);
    await renderHistory(transaction);

    await pressButton(/Rp64\.000/);
    await pressButton(buttonName);

    expect(getCurrentRoute()).toMatchObject({ name: routeName, params: { [paramName]: transaction.refId } });
  });
});
