import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import typedInputs from "../../test-data/typed-inputs.json";
import {
  advanceTime,
  buildApiError,
  buildModel,
  buildNetworkError,
  enterText,
  fakeApi,
  pressButton,
  renderApp,
  TEST_USER,
} from "../support";

const PHONE = "+6281234500123";

const submitPhone = async (text = PHONE) => {
  await enterText("Mobile number", text);
  await pressButton("Send code");
};

const openCodeEntry = async () => {
  await renderApp({ session: null });
  await submitPhone();
  await screen.findByLabelText("Verification code");
};

beforeEach(() => fakeApi.on("requestCode", { resendInSeconds: 60 }));

test("Welcome is not shown again after it was skipped", async () => {
  const { restartApp } = await renderApp({ session: null, preferences: { hasSeenWelcome: false } });
  await pressButton("Skip");

  await restartApp();

  expect(screen.getByLabelText("Mobile number")).toBeOnTheScreen();
});

test("the chosen language survives a restart", async () => {
  const { restartApp } = await renderApp({ session: null });
  await pressButton("Ganti ke bahasa Indonesia");

  await restartApp();

  expect(screen.getByLabelText("Nomor HP")).toBeOnTheScreen();
});

test.each(typedInputs.phone_numbers.filter(({ expected }) => expected))(
  "sends the code for $input to $expected",
  async ({ input, expected }) => {
    await renderApp({ session: null });

    await submitPhone(input);

    expect(fakeApi.getRequests("requestCode").map(({ body }) => body.phone)).toEqual([expected]);
  },
);

test.each(typedInputs.phone_numbers.filter(({ expected }) => !expected))("refuses $input", async ({ input }) => {
  await renderApp({ session: null });

  await submitPhone(input);

  expect(screen.getByText(/valid Indonesian mobile number/)).toBeOnTheScreen();
  expect(fakeApi.getRequests("requestCode")).toEqual([]);
});

test("a double tap on Send requests one code", async () => {
  await renderApp({ session: null });
  await enterText("Mobile number", PHONE);
  const button = screen.getByRole("button", { name: "Send code" });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(fakeApi.getRequests("requestCode")).toHaveLength(1);
});

test("reopening code entry for the same number requests no second code", async () => {
  await openCodeEntry();
  await pressButton("Change number");

  await pressButton("Send code");

  expect(await screen.findByLabelText("Verification code")).toBeOnTheScreen();
  expect(fakeApi.getRequests("requestCode")).toHaveLength(1);
});

test("the hourly limit shows the remaining minutes", async () => {
  fakeApi.on("requestCode", buildApiError(429, "rate_limited", { retryAfterSeconds: 1_410 }));
  await renderApp({ session: null });

  await submitPhone();

  expect(await screen.findByText("Too many tries. Try again in 24 min.")).toBeOnTheScreen();
});

test("Resend is absent before 60 s", async () => {
  await openCodeEntry();

  await advanceTime(58_000);

  expect(screen.queryByRole("button", { name: "Resend code" })).toBeNull();
});

test("Resend requests a new code after 60 s", async () => {
  await openCodeEntry();
  await advanceTime(61_000);

  await pressButton("Resend code");

  expect(fakeApi.getRequests("requestCode")).toHaveLength(2);
});

test("Resend requests a new code at once when the code has expired", async () => {
  fakeApi.on("verifyCode", buildApiError(409, "code_expired"));
  await openCodeEntry();
  await enterText("Verification code", "482913");

  await pressButton("Resend code");

  expect(fakeApi.getRequests("requestCode")).toHaveLength(2);
});

test("a pasted code with spaces is submitted as six digits", async () => {
  await openCodeEntry();

  await enterText("Verification code", " 482 913 ");

  expect(fakeApi.getRequests("verifyCode")[0].body).toEqual({ phone: PHONE, code: "482913" });
});

test("a wrong code shows the attempts left", async () => {
  fakeApi.on("verifyCode", buildApiError(409, "wrong_code", { attemptsLeft: 3 }));
  await openCodeEntry();

  await enterText("Verification code", "111111");

  expect(await screen.findByText("That code is wrong. Attempts left: 3.")).toBeOnTheScreen();
});

test("a network failure keeps the typed code", async () => {
  fakeApi.on("verifyCode", buildNetworkError());
  await openCodeEntry();

  await enterText("Verification code", "482913");

  await screen.findByText(/can't connect/);
  expect(screen.getByLabelText("Verification code")).toHaveDisplayValue("482913");
});

test("the token of a verified code authorizes later requests", async () => {
  fakeApi.on("verifyCode", { token: "new-token", isNew: false, user: buildModel("ProfileResponse", TEST_USER) });
  await openCodeEntry();

  await enterText("Verification code", "482913");

  await waitFor(() => expect(fakeApi.getRequests("getWallet")[0].headers.Authorization).toBe("Bearer new-token"));
});
