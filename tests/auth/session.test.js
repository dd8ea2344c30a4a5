import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";

import { getProfile, getWallet } from "../../app/api/generated/operations";
import { createUserStore } from "../../app/stores/createUserStore";
import { endSession, startSession } from "../../app/stores/sessionLifecycle";
import { getSession } from "../../app/stores/sessionStore";
import { advanceTime, buildApiError, buildNetworkError, fakeApi, renderApp, setAppState, TEST_USER } from "../support";

const useDraftStore = createUserStore(() => ({ text: "" }), { name: "draft" });

const listUserKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith("user:"));

const switchUser = ({ secureStore }) =>
  act(async () => {
    await endSession(secureStore);
    await startSession(secureStore, { token: "second-token", needsProfileSetup: false });
  });

const renderWithCachedBalance = async () => {
  fakeApi.on("getWallet", { balance: 248_500 });
  const app = await renderApp();
  await screen.findByText("Rp248.500");
  await advanceTime(3_000);
  fakeApi.on("getWallet", buildNetworkError());
  return app;
};

test("a 401 signs the user out", async () => {
  await renderApp();
  fakeApi.on("getProfile", buildApiError(401, "unauthorized"));

  await act(() => Promise.allSettled([getProfile()]));

  expect(await screen.findByLabelText("Mobile number")).toBeOnTheScreen();
});

test("a late 401 for the previous user leaves the next user signed in", async () => {
  const { services } = await renderApp();
  let respond;
  fakeApi.on("getWallet", () => new Promise((resolve) => (respond ??= resolve)));
  const request = getWallet();
  await switchUser(services);

  respond(buildApiError(401, "unauthorized"));

  await expect(request).rejects.toMatchObject({ code: "unauthorized" });
  expect(getSession().token).toBe("second-token");
});

test("the cached balance shows after a restart without a network", async () => {
  const { restartApp } = await renderWithCachedBalance();

  await restartApp();

  expect(await screen.findByText("Rp248.500")).toBeOnTheScreen();
});

test("the stored balance survives a failed refetch", async () => {
  const { restartApp } = await renderWithCachedBalance();
  await setAppState("background");
  await setAppState("active");
  await advanceTime(5_000);

  await restartApp();

  expect(await screen.findByText("Rp248.500")).toBeOnTheScreen();
});

test("the next user never sees the previous user's balance", async () => {
  const { services } = await renderWithCachedBalance();

  await switchUser(services);
  await advanceTime(3_000);

  expect(screen.queryByText("Rp248.500")).toBeNull();
});

test("a user store survives a restart", async () => {
  const { restartApp } = await renderApp();
  useDraftStore.setState({ text: "two portions" });

  await restartApp();

  expect(useDraftStore.getState().text).toBe("two portions");
});

test("the next user gets empty user stores", async () => {
  const { services, restartApp } = await renderApp();
  useDraftStore.setState({ text: "two portions" });

  await switchUser(services);
  await restartApp();

  expect(useDraftStore.getState().text).toBe("");
});

test("signing out leaves nothing of the user on the device", async () => {
  const { services } = await renderWithCachedBalance();
  useDraftStore.setState({ text: "two portions" });

  await act(() => endSession(services.secureStore));
  await advanceTime(3_000);

  expect(await listUserKeys()).toEqual([]);
  expect(await services.secureStore.getItem("session")).toBeNull();
});

test("the app's language is sent to the server", async () => {
  fakeApi.on("getProfile", { ...TEST_USER, language: "id" });

  await renderApp();

  await waitFor(() => expect(fakeApi.getRequests("updateProfile")[0].body).toEqual({ language: "en" }));
});
