import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";

import TransferScreen from "../../app/screens/payments/TransferScreen";
import { setBiometricEnabled } from "../../app/stores/securityStore";
import {
  buildApiError,
  buildModel,
  buildNetworkError,
  enterPin,
  enterText,
  fakeApi,
  fakeSocketServer,
  getCurrentRoute,
  pressButton,
  renderScreen,
  setOffline,
  TEST_PIN,
  TEST_SESSION,
  TEST_USER,
} from "../support";

const RECIPIENT = { phone: "+6281234567890", maskedName: "De** Le*****" };
const LIMITS = { minAmount: 10_000, maxAmount: 10_000_000, dailyLimit: 20_000_000, remainingAmount: 3_000_000 };

beforeEach(() => {
  fakeApi.on("getWallet", { balance: 200_000, status: "active", frozenForSeconds: null });
  fakeApi.on("getTransferLimits", LIMITS);
  fakeApi.on("listRecentRecipients", { items: [buildModel("RecipientResponse", RECIPIENT)] });
  fakeApi.on("createTransfer", { type: "transfer_out", status: "success" });
});

const submitAmount = async (amountText) => {
  const app = await renderScreen(TransferScreen);
  await pressButton(/De\*\* Le/);
  await enterText("Amount", amountText);
  await pressButton("Continue");
  return app;
};

const openPinSheet = async () => {
  const app = await submitAmount("50.000");
  await pressButton("Send, Rp50.000");
  return app;
};

const waitForReceipt = () => waitFor(() => expect(getCurrentRoute().name).toBe("PaymentReceipt"));

test("an invalid number is not looked up", async () => {
  await renderScreen(TransferScreen);
  await enterText("Recipient's mobile number", "021 555");

  await pressButton("Continue");

  expect(screen.getByText(/valid Indonesian mobile number/)).toBeOnTheScreen();
  expect(fakeApi.getRequests("lookUpRecipient")).toEqual([]);
});

test("a typed 50.000 is sent as 50000 with the PIN", async () => {
  await openPinSheet();

  await enterPin(TEST_PIN);

  await waitForReceipt();
  expect(fakeApi.getRequests("createTransfer").map(({ body }) => body)).toEqual([
    { recipientPhone: RECIPIENT.phone, amount: 50_000, note: "", pin: TEST_PIN },
  ]);
});

test.each([
  ["9.999", "The minimum is Rp10.000."],
  ["10.000.001", "The maximum is Rp10.000.000 per transaction."],
  ["3.000.001", /limited to Rp20.000.000 a day. Rp3.000.000 is left/],
  ["50.000,50", /whole amount/],
])("the amount %s has its own message", async (amountText, message) => {
  await submitAmount(amountText);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test("an insufficient balance offers a top-up of the missing amount", async () => {
  await submitAmount("215.000");

  await pressButton("Top up");

  expect(getCurrentRoute()).toMatchObject({ name: "TopUp", params: { amount: 15_000 } });
});

test("going back from the review keeps the amount", async () => {
  await submitAmount("50.000");

  await pressButton("Back");

  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("50.000");
});

test("offline, sending is disabled", async () => {
  await submitAmount("50.000");

  await setOffline(true);

  expect(screen.getByRole("button", { name: "Send, Rp50.000" })).toBeDisabled();
});

test("a refusal that is not about the PIN closes the sheet and shows its reason", async () => {
  fakeApi.on("createTransfer", buildApiError(409, "recipient_cap_exceeded"));
  await openPinSheet();

  await enterPin(TEST_PIN);

  expect(await screen.findByText(/over their balance limit/)).toBeOnTheScreen();
  expect(screen.queryByText("Enter your PIN")).toBeNull();
});

test("a frozen wallet shows the remaining time in place of the keypad", async () => {
  fakeApi.on("getWallet", { balance: 200_000, status: "frozen", frozenForSeconds: 600 });

  await openPinSheet();

  expect(await screen.findByText(/^(10:00|9:\d\d)$/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "1" })).toBeNull();
});

test("a payout block is reported before the PIN is asked", async () => {
  fakeApi.on("getWallet", { balance: 200_000, status: "active", payoutsBlockedForSeconds: 7200 });

  await submitAmount("50.000");

  expect(await screen.findByText(/try again in 2 h/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send, Rp50.000" })).toBeDisabled();
});

test("a user without a PIN creates one and the transfer continues", async () => {
  fakeApi.on("getProfile", { ...TEST_USER, hasPin: false });
  fakeApi.on("setPin");
  await openPinSheet();
  await screen.findByText("Create a PIN");

  await enterPin(TEST_PIN + TEST_PIN);

  await waitForReceipt();
  expect(fakeApi.getRequests("setPin")).toMatchObject([{ body: { pin: TEST_PIN } }]);
});

test("a revoked biometric credential falls back to the PIN", async () => {
  fakeApi.on("createTransfer", ({ body }) => (body.pin ? {} : buildApiError(409, "biometric_credential_invalid")));
  const { services } = await submitAmount("50.000");
  services.biometrics.credential = "revoked-credential";
  await act(async () => setBiometricEnabled(true));
  await pressButton("Send, Rp50.000");
  await screen.findByText(/Biometrics changed/);

  await enterPin(TEST_PIN);

  await waitForReceipt();
  expect(fakeApi.getRequests("createTransfer").at(-1).body.pin).toBe(TEST_PIN);
});

test("AsyncStorage receives neither the PIN nor the session token, also when the outcome is unknown", async () => {
  fakeApi.on("createTransfer", buildNetworkError());
  await openPinSheet();

  await enterPin(TEST_PIN);

  await screen.findAllByText(/Checking the result/);
  await waitFor(() => expect(JSON.stringify(AsyncStorage.setItem.mock.calls)).toMatch(/transferLimits/));
  const writtenText = JSON.stringify(AsyncStorage.setItem.mock.calls);
  expect(writtenText).toMatch(/idempotency:transfer/);
  expect(writtenText).not.toMatch(new RegExp(`\\b${TEST_PIN}\\b|${TEST_SESSION.token}`));
});

test("an incoming transfer is announced", async () => {
  await renderScreen(TransferScreen);

  await fakeSocketServer.emit(
    "transfer:received",
    buildModel("ReceivedTransfer", { senderName: "Dewi", amount: 50_000 }),
  );

  expect(await screen.findByText("Dewi sent you Rp50.000.")).toBeOnTheScreen();
});
