import { screen } from "@testing-library/react-native";

import DestinationSearch from "../../app/components/ride/DestinationSearch";
import { buildModel, fakeApi, getCurrentRoute, pressButton, renderScreen } from "../support";
import { GAMBIR_STATION } from "../support/locations";

const HOME = { text: "Jalan Kebon Kacang 12", lat: -6.19, lng: 106.81 };

beforeEach(() => {
  fakeApi.on("listAddresses", { items: [buildModel("AddressResponse", { ...HOME, label: "Rumah" })] });
  fakeApi.on("listFrequentDestinations", {
    items: [HOME, GAMBIR_STATION].map((location) => ({ ...location, orderCount: 3 })),
  });
});

test.each([
  ["Rumah", HOME],
  ["Stasiun Gambir", GAMBIR_STATION],
])("the shortcut %s opens a ride with its drop-off", async (title, expectedDropoff) => {
  await renderScreen(DestinationSearch);

  await pressButton(`Book a ride to ${title}`);

  expect(getCurrentRoute()).toMatchObject({ name: "RideBooking", params: { dropoff: expectedDropoff } });
});

test("omits a frequent destination that is also a saved address", async () => {
  await renderScreen(DestinationSearch);
  await screen.findByText("Rumah");
  await screen.findByText("Stasiun Gambir");

  expect(screen.queryByText("Jalan Kebon Kacang 12")).toBeNull();
});
