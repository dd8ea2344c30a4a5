import { act, screen } from "@testing-library/react-native";
import { Modal, Platform } from "react-native";
import { create } from "zustand";

import { ModalSheet } from "../../app/components/ui";
import { setBiometricEnabled, setLockDeferred, useSecurityStore } from "../../app/stores/securityStore";
import { showToast } from "../../app/stores/toastStore";
import {
  buildApiError,
  enterPin,
  fakeApi,
  pressButton,
  renderScreen,
  setAppState,
  setOffline,
  TEST_PIN,
} from "../support";

const MINUTE_MS = 60_000;
const LOCK_TITLE = "Serba is locked";

const useSheetState = create(() => ({ isVisible: false }));

const ContentScreen = () => <ModalSheet isVisible={useSheetState().isVisible} title="Rate your driver" />;

const renderWithBiometrics = async (status = "failed") => {
  const app = await renderScreen(ContentScreen);
  Object.assign(app.services.biometrics, { availability: "available", credential: "credential", status });
  await act(async () => setBiometricEnabled(true));
  return app;
};

const returnFromBackground = async (minutes) => {
  await setAppState("background");
  jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
  await setAppState("active");
};

beforeEach(() => {
  useSheetState.setState({ isVisible: false });
});

test.each([
  [4, false],
  [5, true],
  [-60, true],
])("after %i minutes in the background, locked is %s", async (minutes, isLocked) => {
  await renderWithBiometrics();

  await returnFromBackground(minutes);

  expect(screen.queryByText(LOCK_TITLE) !== null).toBe(isLocked);
});

test("without biometrics the app never locks", async () => {
  await renderScreen(ContentScreen);

  await returnFromBackground(60);

  expect(screen.queryByText(LOCK_TITLE)).toBeNull();
});

(Platform.OS === "android" ? test : test.skip)("Android Back does not dismiss the lock", async () => {
  await renderWithBiometrics();
  await returnFromBackground(6);

  await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
});

test("a toast is not shown above the lock", async () => {
  await renderWithBiometrics();
  await returnFromBackground(6);

  await act(async () => showToast({ message: "Dewi sent you Rp50.000" }));

  expect(screen.queryByText("Dewi sent you Rp50.000")).toBeNull();
});

test("a sheet that opens during the lock waits for the unlock", async () => {
  const { services } = await renderWithBiometrics();
  await returnFromBackground(6);
  await act(async () => useSheetState.setState({ isVisible: true }));
  expect(screen.queryByText("Rate your driver", { includeHiddenElements: true })).toBeNull();
  services.biometrics.status = "matched";

  await pressButton("Use biometrics");

  expect(screen.getByText("Rate your driver")).toBeOnTheScreen();
});

test("enabling biometrics hides the app switcher's preview", async () => {
  const { services } = await renderWithBiometrics();

  expect(services.screenPrivacy.hidePreview).toHaveBeenCalledTimes(1);
});

test("a cold start after 6 minutes is locked", async () => {
  const { restartApp } = await renderWithBiometrics();
  jest.setSystemTime(Date.now() + 6 * MINUTE_MS);

  await restartApp();

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
});

test("restarting a locked app does not unlock it", async () => {
  const { restartApp } = await renderWithBiometrics();
  await returnFromBackground(6);

  await restartApp();

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
});

test("biometrics unlock offline", async () => {
  const { services } = await renderWithBiometrics();
  await setOffline(true);
  await returnFromBackground(6);
  services.biometrics.status = "matched";

  await pressButton("Use biometrics");

  expect(screen.queryByText(LOCK_TITLE)).toBeNull();
});

test("offline, the PIN fallback says that it needs the network", async () => {
  await renderWithBiometrics();
  await setOffline(true);

  await returnFromBackground(6);

  expect(screen.getByText(/needs an internet connection/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "1" })).toBeDisabled();
});

test("a wrong PIN keeps the lock", async () => {
  fakeApi.on("verifyPin", buildApiError(409, "wrong_pin", { attemptsLeft: 4 }));
  await renderWithBiometrics();
  await returnFromBackground(6);

  await enterPin("902817");

  expect(await screen.findByText(/Wrong PIN.*4/)).toBeOnTheScreen();
  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
});

test("changed enrolment keeps the lock and asks for the PIN", async () => {
  const { restartApp } = await renderWithBiometrics("invalidated");
  await returnFromBackground(6);

  await restartApp();

  expect(await screen.findByText(/Biometrics changed/)).toBeOnTheScreen();
});

test("after changed enrolment, the PIN unlocks and turns biometrics off", async () => {
  fakeApi.on("verifyPin");
  await renderWithBiometrics("invalidated");
  await returnFromBackground(6);

  await enterPin(TEST_PIN);

  expect(await screen.findByText(/Biometrics were turned off/)).toBeOnTheScreen();
  expect(useSecurityStore.getState()).toMatchObject({ isBiometricEnabled: false, isLockDue: false });
});

test("the lock waits until a driver goes offline", async () => {
  await renderWithBiometrics();
  await act(async () => setLockDeferred(true));
  await returnFromBackground(6);
  expect(screen.queryByText(LOCK_TITLE)).toBeNull();

  await act(async () => setLockDeferred(false));

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
});
