import { screen, waitFor } from "@testing-library/react-native";

import {
  buildApiError,
  buildModel,
  enterText,
  fakeApi,
  pressButton,
  pressButtonWithoutWaiting,
  renderApp,
} from "../support";
import { MONAS } from "../support/locations";

const OFFICE = buildModel("AddressResponse", { label: "Kantor", text: "Jalan Thamrin 1", lat: -6.19, lng: 106.82 });

const renderAddresses = (items) => {
  fakeApi.on("listAddresses", { items });
  fakeApi.on("reverseGeocode", MONAS);
  return renderApp({ route: { name: "SavedAddresses" } });
};

const openNewAddressForm = async () => {
  await renderAddresses([]);
  await pressButtonWithoutWaiting("Add address");
  await pressButton("My location");
};

test("saves a new address with its label and note", async () => {
  await openNewAddressForm();

  await enterText("Name", " Kampus ");
  await enterText("Note for the driver", "Gerbang utara");
  await pressButton("Save");

  expect(fakeApi.getRequests("createAddress").map(({ body }) => body)).toEqual([
    { label: "Kampus", text: "Monumen Nasional", note: "Gerbang utara", lat: -6.1754, lng: 106.8272 },
  ]);
});

test("requires a label", async () => {
  await openNewAddressForm();

  await pressButton("Save");

  expect(screen.getByText("Enter a name for this address.")).toBeOnTheScreen();
  expect(fakeApi.getRequests("createAddress")).toEqual([]);
});

test("keeps the form when the server refuses the address", async () => {
  fakeApi.on("createAddress", buildApiError(409, "address_limit_reached", { maxCount: 20 }));
  await openNewAddressForm();

  await enterText("Name", "Kampus");
  await pressButton("Save");

  expect(await screen.findByText("You already have 20 saved addresses. Delete one first.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Kampus");
});

test("keeps the typed label while the location is changed", async () => {
  await renderAddresses([OFFICE]);
  await pressButton(/Jalan Thamrin 1/);
  await enterText("Name", "Kantor baru");

  await pressButtonWithoutWaiting("Change location");
  await pressButton("My location");
  await pressButton("Save");

  expect(fakeApi.getRequests("updateAddress")).toMatchObject([{ body: { label: "Kantor baru", lat: -6.1754 } }]);
});

test("removes an address from the list after a confirmation", async () => {
  fakeApi.on("deleteAddress");
  await renderAddresses([OFFICE]);
  await pressButton(/Jalan Thamrin 1/);
  fakeApi.on("listAddresses", { items: [] });

  await pressButtonWithoutWaiting("Delete address");
  await pressButton("Delete");

  expect(await screen.findByText("No saved addresses yet")).toBeOnTheScreen();
});

test("closes the sheet of an address that is already deleted", async () => {
  fakeApi.on("deleteAddress", buildApiError(404, "not_found"));
  await renderAddresses([OFFICE]);
  await pressButton(/Jalan Thamrin 1/);

  await pressButtonWithoutWaiting("Delete address");
  await pressButton("Delete");

  await waitFor(() => expect(screen.queryByLabelText("Full address")).toBeNull());
});

test("keeps the typed label when the user cancels closing the sheet", async () => {
  await renderAddresses([OFFICE]);
  await pressButton(/Jalan Thamrin 1/);
  await enterText("Name", "Kantor baru");

  await pressButtonWithoutWaiting("Close");
  await pressButton("Cancel");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Kantor baru");
});

test("closes an unchanged address without a confirmation", async () => {
  await renderAddresses([OFFICE]);
  await pressButton(/Jalan Thamrin 1/);

  await pressButton("Close");

  expect(screen.queryByLabelText("Name")).not.toBeOnTheScreen();
});
