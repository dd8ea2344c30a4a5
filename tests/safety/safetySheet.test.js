import { screen, waitFor } from "@testing-library/react-native";
import { Modal } from "react-native";

import {
  buildApiError,
  buildNetworkError,
  enterText,
  fakeApi,
  pressButton,
  pressButtonWithoutWaiting,
} from "../support";
import { buildOrder, FOOD_FIELDS } from "../support/buildOrder";
import { renderTracking } from "../tracking/renderTracking";

const openSheet = async () => {
  const { services } = await renderTracking(buildOrder("picked_up", { canShare: true }));
  await pressButton("Safety");
  await screen.findByText("Add someone you trust");
  return services;
};

const saveContact = async (phone) => {
  await pressButton(/Emergency contact/);
  await enterText("Contact's name", " Ratna ");
  await enterText("Contact's mobile number", phone);
  await pressButton("Save");
};

beforeEach(() => fakeApi.on("getEmergencyContact", { contact: null }));

test("a food order has no safety button", async () => {
  await renderTracking(buildOrder("picked_up", FOOD_FIELDS));

  expect(screen.queryByRole("button", { name: "Safety" })).toBeNull();
});

test("passes the link to the share sheet", async () => {
  fakeApi.on("shareOrder", { url: "https://serba.test/share/token" });
  const { sharing } = await openSheet();

  await pressButton(/Share your trip/);

  const text = "I'm riding with Serba. Follow my trip here: https://serba.test/share/token";
  await waitFor(() => expect(sharing.shareText).toHaveBeenCalledWith({ text }));
});

test("dials 112", async () => {
  const { externalApps } = await openSheet();

  await pressButton("Call 112");

  expect(externalApps.dialPhone).toHaveBeenCalledWith("112");
});

test("points to 112 when an alert fails", async () => {
  fakeApi.on("raiseSafetyAlert", buildNetworkError());
  await openSheet();

  await pressButtonWithoutWaiting("Emergency alert");
  await pressButton("Send");

  expect(await screen.findByText("The alert may not have gone out. Try again or call 112.")).toBeOnTheScreen();
});

test("the contact form opens no second modal", async () => {
  await openSheet();

  await pressButton(/Emergency contact/);

  expect(screen.getByLabelText("Contact's name")).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test("closing the contact form returns to the safety actions", async () => {
  await openSheet();
  await pressButton(/Emergency contact/);

  await pressButton("Close");

  expect(screen.getByRole("button", { name: "Call 112" })).toBeOnTheScreen();
});

test("an alert's failure still shows after the contact form closes", async () => {
  fakeApi.on("raiseSafetyAlert", buildNetworkError());
  await openSheet();
  await pressButtonWithoutWaiting("Emergency alert");
  await pressButton("Send");
  await pressButton(/Emergency contact/);

  await pressButton("Close");

  expect(await screen.findByText("The alert may not have gone out. Try again or call 112.")).toBeOnTheScreen();
});

test("saves a contact's number in E.164", async () => {
  fakeApi.on("saveEmergencyContact", ({ body }) => ({ contact: body }));
  await openSheet();

  await saveContact("0811 2222 3333");

  expect(fakeApi.getRequests("saveEmergencyContact")[0].body).toEqual({ name: "Ratna", phone: "+6281122223333" });
});

test("keeps the input when a contact is refused", async () => {
  fakeApi.on("saveEmergencyContact", buildApiError(409, "own_emergency_contact"));
  await openSheet();

  await saveContact("0812 3450 0123");

  expect(await screen.findByText("That's your own number. Choose someone else's.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Contact's mobile number")).toHaveDisplayValue("0812 3450 0123");
});
