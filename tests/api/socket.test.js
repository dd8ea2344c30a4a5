import { screen, waitFor } from "@testing-library/react-native";

import { socket } from "../../app/api/socket";
import { SOCKET_HANDLERS } from "../../app/hooks/socketHandlers";
import { getSession } from "../../app/stores/sessionStore";
import { advanceTime, buildApiError, fakeApi, fakeSocketServer, renderApp, setAppState, setOffline } from "../support";

const handleTestEvent = jest.fn();
SOCKET_HANDLERS.push({ "test:event": (data) => handleTestEvent(data) });

const renderConnectedApp = async () => {
  await renderApp();
  await fakeSocketServer.waitForConnection();
};

const cycleAppState = async () => {
  await setAppState("background");
  await setAppState("active");
};

afterEach(() => Math.random.mockRestore?.());

test("the first message carries the session token", async () => {
  await renderConnectedApp();

  expect(fakeSocketServer.receivedMessages[0]).toEqual({ type: "auth", data: { token: "test-token" } });
});

test("no socket opens while signed out", async () => {
  await renderApp({ session: null });

  expect(fakeSocketServer.connections).toEqual([]);
});

test("replayed events reach their handler in order", async () => {
  await renderConnectedApp();

  await fakeSocketServer.replay([1, 2, 3].map((index) => ({ type: "test:event", data: { index } })));

  expect(handleTestEvent.mock.calls.flat()).toEqual([{ index: 1 }, { index: 2 }, { index: 3 }]);
});

test("ten background cycles leave one socket that delivers each event once", async () => {
  await renderConnectedApp();

  for (let cycle = 0; cycle < 10; cycle += 1) await cycleAppState();
  await fakeSocketServer.emit("test:event", {});

  expect(fakeSocketServer.getOpenConnections()).toHaveLength(1);
  expect(handleTestEvent).toHaveBeenCalledTimes(1);
});

test("a socket that became unresponsive in the background is replaced on return", async () => {
  await renderConnectedApp();
  await setAppState("background");
  fakeSocketServer.silenceConnections();

  await setAppState("active");
  await fakeSocketServer.emit("test:event", {});

  expect(handleTestEvent).toHaveBeenCalledTimes(1);
});

test("a system prompt does not replace the socket", async () => {
  await renderConnectedApp();

  await setAppState("inactive");
  await setAppState("active");

  expect(fakeSocketServer.connections).toHaveLength(1);
});

test("an unanswered ping reconnects and refetches what was missed", async () => {
  fakeApi.on("getWallet", { balance: 10_000 });
  await renderConnectedApp();
  await screen.findByText("Rp10.000");
  fakeSocketServer.silenceConnections();
  fakeApi.on("getWallet", { balance: 60_000 });

  await advanceTime(27_000);

  expect(await screen.findByText("Rp60.000")).toBeOnTheScreen();
});

test("answered pings keep the same socket", async () => {
  await renderConnectedApp();

  await advanceTime(120_000);

  expect(fakeSocketServer.connections).toHaveLength(1);
});

test("reconnection backs off while the server is down", async () => {
  jest.spyOn(Math, "random").mockReturnValue(1);
  await renderConnectedApp();
  fakeSocketServer.isAvailable = false;

  await fakeSocketServer.closeConnections();
  await advanceTime(1_000 + 2_000 + 4_000 + 7_000);

  expect(fakeSocketServer.connections).toHaveLength(4);
});

test("no connection is attempted while offline", async () => {
  await renderConnectedApp();

  await setOffline(true);
  await advanceTime(60_000);

  expect(fakeSocketServer.connections).toHaveLength(1);
});

test("send reports failure while offline", async () => {
  await renderConnectedApp();

  await setOffline(true);

  expect(socket.sendMessage("ping", {})).toBe(false);
});

test("send works again once the network returns", async () => {
  await renderConnectedApp();
  await setOffline(true);

  await setOffline(false);
  await fakeSocketServer.waitForConnection();

  expect(socket.sendMessage("ping", {})).toBe(true);
});

test("close code 4401 for a revoked session signs out", async () => {
  await renderConnectedApp();
  fakeApi.on("getProfile", buildApiError(401, "unauthorized"));

  await fakeSocketServer.closeConnections(4401);

  await waitFor(() => expect(getSession()).toBeNull());
});

test("close code 4401 for a valid session only reconnects", async () => {
  await renderConnectedApp();

  await fakeSocketServer.closeConnections(4401);
  await advanceTime(1_000);

  expect(fakeSocketServer.getOpenConnections()).toHaveLength(1);
});
