import { screen } from "@testing-library/react-native";

import DeleteAccountScreen from "../../app/screens/account/DeleteAccountScreen";
import { getSession } from "../../app/stores/sessionStore";
import {
  buildApiError,
  buildModel,
  buildNetworkError,
  fakeApi,
  fakeSocketServer,
  getCurrentRoute,
  pressButton,
  pressButtonWithoutWaiting,
  renderApp,
  renderScreen,
  setSwitch,
  TEST_USER,
} from "../support";

const REF_ID = "7d3f0b0e-5a52-4c53-9a3e-0c1f6b7a9e11";

const stubStatus = (fields) => fakeApi.on("getDeletionStatus", { gracePeriodDays: 14, forfeitAmount: 0, ...fields });

const renderStatus = async (fields) => {
  stubStatus(fields);
  await renderScreen(DeleteAccountScreen);
  await screen.findByText("What happens");
};

const getSubmitButton = () => screen.getByRole("button", { name: "Delete my account" });

const confirmDeletion = async () => {
  await pressButtonWithoutWaiting("Delete my account");
  await pressButton("Yes, delete it");
};

test.each([
  ["balance", "Withdraw", "Withdrawal", undefined],
  ["balance", "Transfer", "Transfer", undefined],
  ["commission_debt", "Top up", "TopUp", { amount: 20_000 }],
  ["active_order", "View order", "Tracking", { orderId: REF_ID }],
  ["pending_topup", "View status", "TopUpStatus", { topupId: REF_ID }],
  ["pending_bill", "View status", "BillReceipt", { paymentId: REF_ID }],
  ["pending_withdrawal", "View status", "PaymentReceipt", { transactionId: REF_ID }],
])("the blocker %s offers %s", async (type, actionTitle, expectedName, expectedParams) => {
  await renderStatus({ blockers: [{ type, amount: 20_000, refId: REF_ID }] });
  expect(getSubmitButton()).toBeDisabled();

  await pressButton(actionTitle);

  expect([getCurrentRoute().name, getCurrentRoute().params]).toEqual([expectedName, expectedParams]);
});

test("a small balance must be forfeited before the request", async () => {
  await renderStatus({ forfeitAmount: 7_500 });
  expect(getSubmitButton()).toBeDisabled();

  await setSwitch("I give up my Rp7.500", true);
  await confirmDeletion();

  expect(fakeApi.getRequests("requestDeletion")).toMatchObject([{ body: { forfeitAmount: 7_500 } }]);
});

test("consent does not carry over to a changed balance", async () => {
  stubStatus({ forfeitAmount: 7_500 });
  await renderApp({ route: { name: "DeleteAccount" } });
  await setSwitch("I give up my Rp7.500", true);
  stubStatus({ forfeitAmount: 9_500 });

  await fakeSocketServer.emit("wallet:update", buildModel("WalletTotals"));

  expect(await screen.findByRole("switch", { name: "I give up my Rp9.500" })).not.toBeChecked();
  expect(getSubmitButton()).toBeDisabled();
});

test("a refused request keeps the session and shows the new blocker", async () => {
  await renderStatus();
  fakeApi.on("requestDeletion", buildApiError(409, "deletion_blocked"));
  stubStatus({ blockers: [{ type: "balance", amount: 50_000, refId: REF_ID }] });

  await confirmDeletion();
  await pressButton("OK");

  expect(await screen.findByText("You still have Rp50.000")).toBeOnTheScreen();
  expect(getSession()).not.toBeNull();
});

test("a failed cancellation keeps the prompt and shows the cause", async () => {
  stubStatus({ dueAt: "2027-01-29T05:00:00Z" });
  fakeApi.on("getProfile", { ...TEST_USER, deletionRequestedAt: "2027-01-15T05:00:00Z" });
  fakeApi.on("cancelDeletion", buildNetworkError());
  await renderApp();

  await pressButton("Keep my account");

  expect(await screen.findByRole("alert")).toBeOnTheScreen();
  expect(await screen.findByText("Your account will be deleted on 29 January 2027")).toBeOnTheScreen();
});
