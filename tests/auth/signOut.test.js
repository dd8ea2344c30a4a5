import { act, waitFor } from "@testing-library/react-native";

import { useSignOut } from "../../app/hooks/auth/useSignOut";
import { startSession } from "../../app/stores/sessionLifecycle";
import { getSession } from "../../app/stores/sessionStore";
import { buildApiError, buildNetworkError, fakeApi, renderAppHook, setOffline } from "../support";

const listSentTokens = () => fakeApi.getRequests("signOut").map(({ headers }) => headers.Authorization);

const signOut = async (response) => {
  fakeApi.on("signOut", response);
  const app = await renderAppHook(useSignOut);
  await act(() => app.result.current());
  return app;
};

const reconnect = async () => {
  await setOffline(true);
  await setOffline(false);
};

test("a sign-out that fails still ends the session on the device", async () => {
  await signOut(buildNetworkError());

  expect(getSession()).toBeNull();
});

test("a failed sign-out is repeated when the network returns", async () => {
  await signOut(buildNetworkError());

  await reconnect();

  await waitFor(() => expect(listSentTokens()).toEqual(["Bearer test-token", "Bearer test-token"]));
});

test("a failed sign-out is repeated after a restart", async () => {
  const { restartApp } = await signOut(buildNetworkError());

  await restartApp();

  await waitFor(() => expect(listSentTokens()).toEqual(["Bearer test-token", "Bearer test-token"]));
});

test("a repeated sign-out leaves the next user signed in", async () => {
  const { services } = await signOut(buildNetworkError());
  await act(() => startSession(services.secureStore, { token: "second-token", needsProfileSetup: false }));
  fakeApi.on("signOut", buildApiError(401, "unauthorized"));

  await reconnect();

  await waitFor(() => expect(listSentTokens()).toEqual(["Bearer test-token", "Bearer test-token"]));
  expect(getSession().token).toBe("second-token");
});

test.each([
  ["revoked", {}],
  ["no longer accepts", buildApiError(401, "unauthorized")],
])("a token that the server %s is deleted from the device", async (_, response) => {
  const { services } = await signOut(response);

  expect(await services.secureStore.getItem("tokensToRevoke")).toBe("[]");
});
