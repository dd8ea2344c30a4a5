import { screen, waitFor } from "@testing-library/react-native";

import {
  buildNetworkError,
  enterPin,
  enterText,
  fakeApi,
  getCurrentRoute,
  pressButton,
  renderApp,
  TEST_PIN,
  TEST_SESSION,
  TEST_USER,
} from "../support";

const NEW_USER = { ...TEST_USER, name: "", hasPin: false };

const openProfileSetup = () => renderApp({ session: { ...TEST_SESSION, needsProfileSetup: true } });

const submitName = async (name) => {
  await enterText("Full name", name);
  await pressButton("Continue");
};

const submitPins = async (firstPin, secondPin) => {
  await openProfileSetup();
  await submitName("Sari");
  await enterPin(firstPin);
  await enterPin(secondPin);
};

beforeEach(() => {
  fakeApi.on("getProfile", NEW_USER);
  fakeApi.on("updateProfile", ({ body }) => ({ ...NEW_USER, ...body }));
});

test("a blank name is refused", async () => {
  await openProfileSetup();

  await submitName("   ");

  expect(screen.getByText("Enter your name.")).toBeOnTheScreen();
});

test("an email without a domain is refused", async () => {
  await openProfileSetup();
  await enterText("Email (optional)", "sari@contoh");

  await submitName("Sari");

  expect(screen.getByText("Enter an email like name@example.com.")).toBeOnTheScreen();
});

test("the name is saved without extra spaces", async () => {
  await openProfileSetup();

  await submitName(" Sari   Wulandari ");

  expect(fakeApi.getRequests("updateProfile")[0].body).toEqual({ name: "Sari Wulandari", email: null });
});

test("a failed save keeps the typed name", async () => {
  fakeApi.on("updateProfile", buildNetworkError());
  await openProfileSetup();

  await submitName("Sari");

  await screen.findByText(/can't connect/);
  expect(screen.getByLabelText("Full name")).toHaveDisplayValue("Sari");
});

test("two different PINs are not sent", async () => {
  await submitPins(TEST_PIN, "147259");

  expect(screen.getByText(/PINs don't match/)).toBeOnTheScreen();
  expect(fakeApi.getRequests("setPin")).toEqual([]);
});

test("a weak PIN is refused before its confirmation", async () => {
  await openProfileSetup();
  await submitName("Sari");

  await enterPin("123456");

  expect(await screen.findByText(/easy to guess/)).toBeOnTheScreen();
});

test("postponing the PIN opens Home", async () => {
  await openProfileSetup();
  await submitName("Sari");

  await pressButton("Not now");

  await waitFor(() => expect(getCurrentRoute().name).toBe("Home"));
});
