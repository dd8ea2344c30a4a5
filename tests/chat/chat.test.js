import { screen, waitFor } from "@testing-library/react-native";

import ChatScreen from "../../app/screens/chat/ChatScreen";
import {
  buildModel,
  buildNetworkError,
  buildTimeoutError,
  enterText,
  fakeApi,
  fakeSocketServer,
  pressButton,
  renderScreen,
  setAppState,
  TEST_USER,
} from "../support";
import { buildOrder, DRIVER_ID, ORDER_ID } from "../support/buildOrder";
import { renderTracking } from "../tracking/renderTracking";

const buildMessage = (fields) =>
  buildModel("MessageResponse", { orderId: ORDER_ID, senderId: DRIVER_ID, text: "Saya di depan", ...fields });

const buildOwnMessage = ({ body }) => buildMessage({ ...body, senderId: TEST_USER.id });

const renderChat = async ({ order = buildOrder("accepted"), messages = [] } = {}) => {
  fakeApi.on("getOrder", order);
  fakeApi.on("listMessages", { items: messages });
  const app = await renderScreen(ChatScreen, { params: { orderId: ORDER_ID } });
  await fakeSocketServer.waitForConnection();
  return app;
};

test("a message is pending until the server confirms it", async () => {
  await renderChat();

  await enterText("Write a message", "  Pintu selatan ");
  await pressButton("Send");

  expect(await screen.findByLabelText(/^You: Pintu selatan, .*, Sending$/)).toBeOnTheScreen();
});

test("a failed message is sent again with the same clientId", async () => {
  fakeApi.on("sendMessage", buildNetworkError());
  await renderChat();
  await pressButton("One moment, please");
  await screen.findByText("Not sent");
  fakeApi.on("sendMessage", buildOwnMessage);

  await pressButton("Send again");

  expect(await screen.findByLabelText(/^You: One moment, please, .*, Sent$/)).toBeOnTheScreen();
  const [firstRequest, secondRequest] = fakeApi.getRequests("sendMessage");
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test("a message whose response was lost is confirmed by its event, once", async () => {
  fakeApi.on("sendMessage", buildTimeoutError());
  await renderChat();
  await pressButton("One moment, please");
  await screen.findByText("Not sent");

  await fakeSocketServer.emit("chat:message", buildOwnMessage(fakeApi.getRequests("sendMessage")[0]));

  await screen.findByLabelText(/, Sent$/);
  expect(screen.getAllByLabelText(/^You: /)).toHaveLength(1);
});

test("a message that was pending at a restart can be sent again", async () => {
  const { restartApp } = await renderChat();
  await pressButton("One moment, please");

  await restartApp();

  expect(await screen.findByRole("button", { name: "Send again" })).toBeOnTheScreen();
});

test("a read receipt marks the user's messages", async () => {
  await renderChat({ messages: [buildMessage({ senderId: TEST_USER.id })] });
  await screen.findByLabelText(/, Sent$/);

  await fakeSocketServer.emit("chat:read", { orderId: ORDER_ID, readAt: "2027-01-11T09:42:00+07:00" });

  expect(await screen.findByLabelText(/, Read$/)).toBeOnTheScreen();
});

test("a message is marked read only once the app is in the foreground", async () => {
  await renderChat();
  await setAppState("background");
  await fakeSocketServer.emit("chat:message", buildMessage());
  await screen.findByText("Saya di depan");
  expect(fakeApi.getRequests("markMessagesRead")).toEqual([]);

  await setAppState("active");

  await waitFor(() => expect(fakeApi.getRequests("markMessagesRead")).toHaveLength(1));
});

test("messages missed by an unresponsive socket appear on return from the background", async () => {
  await renderChat();
  await setAppState("background");
  fakeSocketServer.silenceConnections();
  fakeApi.on("listMessages", { items: [buildMessage()] });

  await setAppState("active");

  expect(await screen.findByText("Saya di depan")).toBeOnTheScreen();
});

test("ten background cycles leave one socket and each message once", async () => {
  const message = buildMessage();
  await renderChat({ messages: [message] });

  for (let cycle = 0; cycle < 10; cycle += 1) {
    await setAppState("background");
    await setAppState("active");
    await fakeSocketServer.emit("chat:message", message);
  }

  expect(fakeSocketServer.getOpenConnections()).toHaveLength(1);
  expect(screen.getAllByText("Saya di depan")).toHaveLength(1);
});

test("a driver gets the driver's quick replies", async () => {
  await renderChat({ order: buildOrder("accepted", { role: "driver" }) });

  expect(await screen.findByRole("button", { name: "I'm on my way" })).toBeOnTheScreen();
});

test("a finished order keeps its history and takes no message", async () => {
  await renderChat({ order: buildOrder("completed"), messages: [buildMessage()] });

  expect(await screen.findByText("Saya di depan")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Write a message")).toBeNull();
});

test("Tracking counts only the other party's unread messages", async () => {
  const ownMessage = buildMessage({ senderId: TEST_USER.id });
  fakeApi.on("listMessages", { items: [ownMessage, buildMessage({ readAt: ownMessage.sentAt }), buildMessage()] });
  await renderTracking(buildOrder("accepted"));

  await fakeSocketServer.emit("chat:message", buildMessage());

  expect(await screen.findByRole("button", { name: "Send Budi a message, 2 unread" })).toBeOnTheScreen();
});
