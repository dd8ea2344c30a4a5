import { act, waitFor } from "@testing-library/react-native";

import { schemas, validateValue } from "./contract";

const validateMessage = (message) => {
  const schemaName = Object.keys(schemas).find((name) => schemas[name].properties?.type?.const === message.type);
  if (schemaName) validateValue(message.type, `/components/schemas/${schemaName}`, message);
};

class FakeWebSocket {
  isOpen = true;
  isAuthenticated = false;
  isSilent = false;

  constructor(url) {
    this.url = url;
    fakeSocketServer.connections.push(this);
    Promise.resolve().then(() => (fakeSocketServer.isAvailable ? this.onopen?.() : this.closeFromServer(1006)));
  }

  send(text) {
    const message = JSON.parse(text);
    fakeSocketServer.receivedMessages.push(message);
    Promise.resolve().then(() => {
      if (message.type === "ping") this.deliver({ type: "pong", data: {} });
      if (message.type !== "auth") return;
      this.isAuthenticated = true;
      this.deliver({ type: "auth:ok" });
    });
  }

  close() {
    this.isOpen = false;
  }

  deliver(message) {
    if (this.isOpen && !this.isSilent) this.onmessage?.({ data: JSON.stringify(message) });
  }

  closeFromServer(code) {
    this.isOpen = false;
    this.onclose?.({ code });
  }
}

/** The server side of the app's WebSocket. It answers auth and ping, and sends the events that a test scripts. */
export const fakeSocketServer = {
  connections: [],
  receivedMessages: [],
  isAvailable: true,

  getOpenConnections() {
    return this.connections.filter((connection) => connection.isOpen);
  },

  waitForConnection() {
    return waitFor(() => expect(this.getOpenConnections().some((item) => item.isAuthenticated)).toBe(true));
  },

  async emit(type, data) {
    validateMessage({ type, data });
    await this.waitForConnection();
    await act(async () => this.getOpenConnections().forEach((connection) => connection.deliver({ type, data })));
  },

  async replay(events) {
    for (const { type, data } of events) await this.emit(type, data);
  },

  /** The open connections stop delivering, without a close event. */
  silenceConnections() {
    this.getOpenConnections().forEach((connection) => Object.assign(connection, { isSilent: true }));
  },

  closeConnections(code = 1006) {
    return act(async () => this.getOpenConnections().forEach((connection) => connection.closeFromServer(code)));
  },

  reset() {
    globalThis.WebSocket = FakeWebSocket;
    Object.assign(this, { connections: [], receivedMessages: [], isAvailable: true });
  },
};
