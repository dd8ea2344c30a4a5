import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import BillReceiptScreen from "../../app/screens/bills/BillReceiptScreen";
import { advanceTime, buildNetworkError, fakeApi, fakeSocketServer, pressButton, renderScreen } from "../support";
import { buildPayment } from "./billModels";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const PENDING_PAYMENT = buildPayment({ status: "pending" });
const PAID_PAYMENT = buildPayment({ status: "success", token: "48210937551622847703" });

const renderReceipt = (payment) => {
  fakeApi.on("getBillPayment", payment);
  return renderScreen(BillReceiptScreen, { params: { paymentId: payment.id } });
};

test("the token is copied without its spaces", async () => {
  await renderReceipt(PAID_PAYMENT);

  await pressButton("Copy token");

  expect(screen.getByText("4821 0937 5516 2284 7703")).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenCalledWith("48210937551622847703");
});

test("the reference can be copied", async () => {
  await renderReceipt(PENDING_PAYMENT);

  await pressButton("Copy reference");

  expect(setStringAsync).toHaveBeenCalledWith("7K2M94XD0A1B");
});

test("Share passes the receipt to the share sheet", async () => {
  const { services } = await renderReceipt(PAID_PAYMENT);

  await pressButton("Share");

  expect(services.sharing.shareView).toHaveBeenCalledTimes(1);
});

test("a refund states its cause and the returned total", async () => {
  await renderReceipt(buildPayment({ status: "refunded", failureReason: "unknown_number" }));

  expect(await screen.findByText("The number isn't registered. Rp102.500 is back in your balance.")).toBeOnTheScreen();
});

test("polling finds the result", async () => {
  await renderReceipt(PENDING_PAYMENT);
  fakeApi.on("getBillPayment", PAID_PAYMENT);

  await advanceTime(3000);

  expect(await screen.findByText("Payment successful")).toBeOnTheScreen();
});

test("after 10 minutes polling stops and the payment stays pending", async () => {
  await renderReceipt(PENDING_PAYMENT);
  // React refuses more than 50 renders in one act, and a minute has 20 polls.
  for (let minute = 0; minute < 10; minute += 1) await advanceTime(60_000);
  const requestCount = fakeApi.getRequests("getBillPayment").length;

  await advanceTime(10_000);

  expect(screen.getByText(/hasn't answered yet/)).toBeOnTheScreen();
  expect(fakeApi.getRequests("getBillPayment")).toHaveLength(requestCount);
});

test("a socket event settles the receipt", async () => {
  await renderReceipt(PENDING_PAYMENT);
  await screen.findByText("Payment in progress");

  await fakeSocketServer.emit("bill:update", PAID_PAYMENT);
  await advanceTime(4000);

  expect(screen.getByText("Payment successful")).toBeOnTheScreen();
});

test("the receipt is shown after a restart without a network", async () => {
  const { restartApp } = await renderReceipt(PAID_PAYMENT);
  await screen.findByText("Payment successful");
  await advanceTime(5000);
  fakeApi.on("getBillPayment", buildNetworkError());

  await restartApp();

  expect(await screen.findByText("4821 0937 5516 2284 7703")).toBeOnTheScreen();
});
