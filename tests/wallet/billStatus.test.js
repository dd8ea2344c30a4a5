import { screen } from "@testing-library/react-native";

import WalletScreen from "../../app/screens/wallet/WalletScreen";
import { buildPayment } from "../bills/billModels";
import { buildModel, fakeApi, pressButton, renderScreen } from "../support";

const DEBIT = buildModel("TransactionResponse", { type: "payment", source: "bill", status: "success", amount: 64_000 });

test.each([
  ["pending", "Processing"],
  ["success", "Paid"],
  ["refunded", "Refunded"],
])("the debit of a %s bill shows %s", async (status, expectedText) => {
  fakeApi.on("listTransactions", { items: [DEBIT] });
  fakeApi.on("getBillPayment", buildPayment({ status }));
  await renderScreen(WalletScreen);

  await pressButton(/Rp64\.000/);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText("Successful")).toBeNull();
});
