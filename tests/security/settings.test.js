import { screen } from "@testing-library/react-native";

import BiometricSwitchRow from "../../app/components/security/BiometricSwitchRow";
import ChangePinScreen from "../../app/screens/security/ChangePinScreen";
import ResetPinScreen from "../../app/screens/security/ResetPinScreen";
import {
  buildApiError,
  buildNetworkError,
  enterPin,
  enterText,
  fakeApi,
  pressButton,
  renderScreen,
  setSwitch,
  TEST_PIN,
} from "../support";
import { createFakeBiometrics } from "../support/fakeSecurityServices";

const SWITCH_LABEL = "Fingerprint or face";

const SwitchScreen = () => <BiometricSwitchRow />;

const renderSwitch = async (state) => {
  const biometrics = Object.assign(createFakeBiometrics(), { availability: "available", ...state });
  fakeApi.on("createBiometricCredential", { credential: "issued-credential" });
  fakeApi.on("deleteBiometricCredential");
  await renderScreen(SwitchScreen, { services: { biometrics } });
  return biometrics;
};

const enableBiometrics = async () => {
  await setSwitch(SWITCH_LABEL, true);
  await enterPin(TEST_PIN);
};

test.each([
  ["noSensor", /no biometric sensor/],
  ["notEnrolled", /First add a fingerprint/],
])("the switch explains %s", async (availability, explanation) => {
  await renderSwitch({ availability });

  expect(await screen.findByText(explanation)).toBeOnTheScreen();
});

test("enabling biometrics exchanges the PIN for a stored credential", async () => {
  const biometrics = await renderSwitch();

  await enableBiometrics();

  await screen.findByText("Biometrics are on.");
  expect(biometrics.credential).toBe("issued-credential");
});

test("cancelling the system's prompt leaves biometrics off", async () => {
  await renderSwitch({ status: "failed" });

  await enableBiometrics();

  expect(await screen.findByText(/still off/)).toBeOnTheScreen();
});

test("disabling biometrics removes the credential from the device and the server", async () => {
  const biometrics = await renderSwitch();
  await enableBiometrics();
  await screen.findByText("Biometrics are on.");

  await setSwitch(SWITCH_LABEL, false);

  expect(biometrics.credential).toBeNull();
  expect(fakeApi.getRequests("deleteBiometricCredential")).toHaveLength(1);
});

test("changing the PIN sends the current and the new one", async () => {
  fakeApi.on("verifyPin");
  fakeApi.on("setPin");
  await renderScreen(ChangePinScreen);

  await enterPin(TEST_PIN);
  await screen.findByText("Create a new PIN");
  await enterPin("583920583920");

  await screen.findByText("Your new PIN is active.");
  expect(fakeApi.getRequests("setPin")[0].body).toEqual({ pin: "583920", currentPin: TEST_PIN });
});

test("cancelling at the new PIN leaves without saving", async () => {
  fakeApi.on("verifyPin");
  await renderScreen(ChangePinScreen);
  await enterPin(TEST_PIN);
  await screen.findByText("Create a new PIN");

  await pressButton("Cancel");

  expect(screen.queryByText("Create a new PIN")).toBeNull();
  expect(fakeApi.getRequests("setPin")).toEqual([]);
});

test("a PIN change whose response was lost can be repeated", async () => {
  fakeApi.on("verifyPin");
  fakeApi.on("setPin", buildNetworkError());
  await renderScreen(ChangePinScreen);
  await enterPin(TEST_PIN);
  await screen.findByText("Create a new PIN");
  await enterPin("583920583920");
  await screen.findByText(/We can't connect/);
  fakeApi.on("setPin", ({ body }) =>
    body.currentPin === "583920" ? {} : buildApiError(409, "wrong_pin", { attemptsLeft: 4 }),
  );

  await enterPin("583920583920");

  expect(await screen.findByText("Your new PIN is active.")).toBeOnTheScreen();
});

const startPinReset = async () => {
  fakeApi.on("requestCode", { resendInSeconds: 60 });
  await renderScreen(ResetPinScreen);
  await screen.findByRole("button", { name: "Continue", disabled: false });
  await pressButton("Continue");
};

test("a reset with a wrong code shows the reason", async () => {
  fakeApi.on("resetPin", buildApiError(409, "wrong_code", { attemptsLeft: 4 }));
  await startPinReset();
  await enterPin("583920583920");

  await enterText("Verification code", "482913");

  expect(await screen.findByText(/code is wrong/)).toBeOnTheScreen();
});

test.each(["111111", "123456", "567890", "654321"])("a reset refuses the PIN %s before an SMS is sent", async (pin) => {
  await startPinReset();

  await enterPin(pin);

  expect(await screen.findByText(/easy to guess/)).toBeOnTheScreen();
  expect(fakeApi.getRequests("requestCode")).toEqual([]);
});
