import { screen } from "@testing-library/react-native";

import BillsScreen from "../../app/screens/bills/BillsScreen";
import {
  buildApiError,
  buildModel,
  buildNetworkError,
  enterText,
  fakeApi,
  pressButton,
  pressButtonWithoutWaiting,
  renderScreen,
} from "../support";
import { GAS_PROVIDER } from "./billModels";

const SAVED_BILL = buildModel("SavedBillResponse", {
  provider: GAS_PROVIDER,
  customerNumber: "0110014601",
  nickname: "Home",
});

beforeEach(async () => {
  fakeApi.on("listSavedBills", { items: [SAVED_BILL] });
  await renderScreen(BillsScreen);
  await pressButton("Edit Home");
});

test("a renamed bill appears in the list", async () => {
  fakeApi.on("saveBill", SAVED_BILL);
  fakeApi.on("listSavedBills", { items: [{ ...SAVED_BILL, nickname: "Shop" }] });

  await enterText("Nickname", "Shop");
  await pressButton("Save");

  expect(await screen.findByText("Shop")).toBeOnTheScreen();
  expect(fakeApi.getRequests("saveBill")[0].body).toMatchObject({ customerNumber: "0110014601", nickname: "Shop" });
});

test("a failed save keeps the nickname", async () => {
  fakeApi.on("saveBill", buildNetworkError());

  await enterText("Nickname", "Shop");
  await pressButton("Save");

  expect(await screen.findByText(/connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Nickname")).toHaveDisplayValue("Shop");
});

test("a bill is deleted after confirmation", async () => {
  fakeApi.on("deleteSavedBill", {});
  fakeApi.on("listSavedBills", { items: [] });

  await pressButtonWithoutWaiting("Delete number");
  await pressButton("Delete");

  expect(await screen.findByText("No saved numbers yet")).toBeOnTheScreen();
});

test("deleting a bill that is already deleted succeeds", async () => {
  fakeApi.on("deleteSavedBill", buildApiError(404, "not_found"));
  fakeApi.on("listSavedBills", { items: [] });

  await pressButtonWithoutWaiting("Delete number");
  await pressButton("Delete");

  expect(await screen.findByText("No saved numbers yet")).toBeOnTheScreen();
});
