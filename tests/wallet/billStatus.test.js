import { screen } from "@testing-library/react-native";

import WalletScreen from "../../app/screens/wallet/WalletScreen";
import { buildPayment } from "../bills/billModels";
import { buildModel, fakeApi, fakeSocketServer, pressButton, renderScreen } from "../support";

const DEBIT = buildModel("TransactionResponse", { type: "payment", source: "bill", status: "success", amount: 64_000 });

// Processing appears in both the row and the sheet, and a settled status only in the sheet.
test.each([
  ["pending", "Processing", 2],
  ["success", "Paid", 1],
  ["refunded", "Refunded", 1],
])("the debit of a %s bill shows %s", async (status, expectedText, expectedCount) => {
  fakeApi.on("listTransactions", { items: [DEBIT] });
  fakeApi.on("getBillPayment", buildPayment({ status }));
  await renderScreen(WalletScreen);

  await pressButton(/Rp64\.000/);

  expect(await screen.findAllByText(expectedText)).toHaveLength(expectedCount);
  expect(screen.queryByText("Successful")).toBeNull();
});

const renderPendingBill = async () => {
  fakeApi.on("listTransactions", { items: [{ ...DEBIT, refId: buildPayment().id }] });
  fakeApi.on("getBillPayment", buildPayment({ status: "pending" }));
  await renderScreen(WalletScreen);
};

test("the row of a pending bill shows Processing", async () => {
  await renderPendingBill();

  expect(await screen.findByRole("button", { name: /Rp64\.000, Processing$/ })).toBeOnTheScreen();
});

test("the row drops Processing when the bill is paid", async () => {
  await renderPendingBill();
  await screen.findByText("Processing");

  await fakeSocketServer.emit("bill:update", buildPayment({ status: "success" }));

  expect(await screen.findByRole("button", { name: /Rp64\.000$/ })).toBeOnTheScreen();
});
