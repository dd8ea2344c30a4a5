import { screen } from "@testing-library/react-native";

import PaymentReceiptScreen from "../../app/screens/payments/PaymentReceiptScreen";
import WalletScreen from "../../app/screens/wallet/WalletScreen";
import { buildModel, fakeApi, getCurrentRoute, pressButton, renderScreen } from "../support";

const WITHDRAWAL = {
  id: "3f6c1d52-8a0e-4c4b-9d55-0c1f6e2a9a07",
  type: "withdrawal",
  source: "withdrawal",
  status: "success",
  amount: 75_000,
  isCredit: false,
};

test("the history's detail sheet opens the receipt", async () => {
  fakeApi.on("listTransactions", { items: [buildModel("TransactionResponse", WITHDRAWAL)], nextCursor: null });
  await renderScreen(WalletScreen);
  await pressButton(/Rp75\.000/);

  await pressButton("View receipt");

  expect(getCurrentRoute()).toMatchObject({ name: "PaymentReceipt", params: { transactionId: WITHDRAWAL.id } });
});

test("a withdrawal's receipt shows only the end of the account number", async () => {
  const bankAccount = { bank: "bca", accountNumber: "1234567895", holderName: "SARI WULANDARI" };
  fakeApi.on("getPaymentReceipt", { ...WITHDRAWAL, qrPayment: null, bankAccount });

  await renderScreen(PaymentReceiptScreen, { params: { transactionId: WITHDRAWAL.id } });

  expect(await screen.findByText("•••• 7895")).toBeOnTheScreen();
});
