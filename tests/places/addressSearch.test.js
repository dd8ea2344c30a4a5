import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { navigationRef } from "../../app/navigation/navigationRef";
import { createAddressRequest } from "../../app/stores/addressRequestStore";
import {
  advanceTime,
  buildApiError,
  buildModel,
  buildNetworkError,
  enterText,
  fakeApi,
  getCurrentRoute,
  pressButton,
  pressButtonWithoutWaiting,
  renderApp,
} from "../support";
import { createFakeLocationService } from "../support/fakeMapServices";
import { MONAS } from "../support/locations";

const MONAS_LOCATION = { text: "Monumen Nasional", lat: -6.1754, lng: 106.8272 };
const SEARCH_LABEL = "Search a place or street";

const openSearch = async () => {
  const request = createAddressRequest();
  await act(async () => navigationRef.navigate("AddressSearch", { purpose: "pickup" }));
  return { request };
};

const renderSearch = async (options) => {
  await renderApp(options);
  return openSearch();
};

beforeEach(() => {
  fakeApi.on("searchPlaces", { items: [buildModel("PlaceResponse", MONAS)] });
  fakeApi.on("reverseGeocode", MONAS);
});

test("resolves to the chosen search result", async () => {
  const { request } = await renderSearch();

  await enterText(SEARCH_LABEL, "monas");
  await pressButton(/Monumen Nasional/);

  expect(await request).toEqual(MONAS_LOCATION);
});

test("sends one search, near the user, after a pause in typing", async () => {
  await renderSearch();

  for (const text of ["mo", "mon", "monas "]) await enterText(SEARCH_LABEL, text);
  await advanceTime(1_000);

  expect(fakeApi.getRequests("searchPlaces").map(({ query }) => query)).toEqual([
    { query: "monas", lat: -6.1767, lng: 106.8306 },
  ]);
});

test("resolves to null when the user goes back", async () => {
  const { request } = await renderSearch();

  await pressButton("Back");

  expect(await request).toBeNull();
});

test("a failed search offers a retry and does not claim that nothing was found", async () => {
  fakeApi.on("searchPlaces", buildNetworkError());
  await renderSearch();

  await enterText(SEARCH_LABEL, "monas");

  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
  expect(screen.queryByText("No places found")).toBeNull();
});

test("offers a chosen result as a recent place in the next search", async () => {
  await renderSearch();
  await enterText(SEARCH_LABEL, "monas");
  await pressButton(/Monumen Nasional/);

  const { request } = await openSearch();
  await pressButton(/Monumen Nasional/);

  expect(await request).toEqual(MONAS_LOCATION);
});

test("resolves to a saved address without its id and label", async () => {
  fakeApi.on("listAddresses", { items: [buildModel("AddressResponse", { ...MONAS_LOCATION, label: "Kantor" })] });
  const { request } = await renderSearch();

  await pressButton(/Monumen Nasional/);

  expect(await request).toEqual(MONAS_LOCATION);
});

test("explains the location permission before the system prompt", async () => {
  const location = createFakeLocationService({ permission: "undetermined" });
  const { request } = await renderSearch({ services: { location } });

  await pressButtonWithoutWaiting("My location");
  expect(await screen.findByText("Allow location access")).toBeOnTheScreen();
  expect(location.requestPermission).not.toHaveBeenCalled();

  await pressButton("Continue");
  expect(await request).toEqual(MONAS_LOCATION);
});

test("offers the settings when location is denied", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await renderSearch({ services: { location: createFakeLocationService({ permission: "denied" }) } });

  await pressButton("Open settings");

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test("says so when the device finds no position", async () => {
  const location = { ...createFakeLocationService(), getPosition: () => Promise.reject(new Error("GPS is off")) };
  await renderSearch({ services: { location } });

  await pressButton("My location");

  expect(await screen.findByText(/We couldn't find you/)).toBeOnTheScreen();
});

test("a pin on the map resolves to its address and closes both screens", async () => {
  const { request } = await renderSearch();

  await pressButton("Use map");
  await screen.findByText("Monumen Nasional");
  await pressButton("Use this point");

  expect(await request).toEqual(MONAS_LOCATION);
  expect(getCurrentRoute().name).toBe("Home");
});

test("a pin far from any road cannot be confirmed", async () => {
  fakeApi.on("reverseGeocode", buildApiError(409, "point_too_far_from_road"));
  await renderSearch();

  await pressButton("Use map");

  expect(await screen.findByText(/too far from the roads/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Use this point" })).toBeDisabled();
});

test("shows that the listed places are being replaced", async () => {
  await renderSearch();
  await enterText(SEARCH_LABEL, "monas");
  await screen.findByText("Monumen Nasional");
  fakeApi.on("searchPlaces", () => new Promise(() => {}));

  await enterText(SEARCH_LABEL, "sarinah");

  expect(await screen.findByLabelText("Loading")).toBeOnTheScreen();
});
