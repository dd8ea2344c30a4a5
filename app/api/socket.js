import { focusManager, onlineManager } from "@tanstack/react-query";

const UNAUTHORIZED_CLOSE_CODE = 4401;
const PING_INTERVAL_MS = 15_000;
const REPLY_TIMEOUT_MS = 10_000;
const MIN_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 30_000;

const parseMessage = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

/** Holds at most one WebSocket, and replaces it when it closes or stops replying. */
class SocketClient {
  options = null;
  webSocket = null;
  isSubscribed = false;
  failureCount = 0;
  // One timer suffices: the next ping, the reply timeout and the reconnect delay exclude each other.
  timer = null;

  /**
   * Connects and stays connected until the returned function is called.
   * `onSubscribed` runs after every (re)connection; events from before it are not replayed.
   */
  startClient({ url, token, onEvent, onSubscribed, onUnauthorized }) {
    this.options = { url, token, onEvent, onSubscribed, onUnauthorized };
    const reconnectImmediately = () => {
      this.failureCount = 0;
      this.openConnection();
    };
    const unsubscribeOnline = onlineManager.subscribe(reconnectImmediately);
    // A suspended app can lose its connection without a close event, so each return replaces it.
    const unsubscribeFocus = focusManager.subscribe((isFocused) => isFocused && reconnectImmediately());
    reconnectImmediately();
    return () => {
      unsubscribeOnline();
      unsubscribeFocus();
      this.closeConnection();
    };
  }

  /** Returns false, and sends nothing, while there is no authenticated connection. */
  sendMessage(type, data) {
    if (this.isSubscribed) this.writeMessage(type, data);
    return this.isSubscribed;
  }

  writeMessage(type, data) {
    this.webSocket.send(JSON.stringify({ type, data }));
  }

  setTimer(callback, delayMs) {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  openConnection() {
    this.closeConnection();
    if (!onlineManager.isOnline()) return;
    this.webSocket = new WebSocket(this.options.url);
    this.webSocket.onopen = () => this.writeMessage("auth", { token: this.options.token });
    this.webSocket.onmessage = (event) => this.handleMessage(parseMessage(event.data));
    this.webSocket.onclose = (event) => this.handleClose(event.code);
    this.setTimer(() => this.scheduleReconnect(), REPLY_TIMEOUT_MS);
  }

  closeConnection() {
    clearTimeout(this.timer);
    this.isSubscribed = false;
    if (!this.webSocket) return;
    Object.assign(this.webSocket, { onopen: null, onmessage: null, onclose: null });
    this.webSocket.close();
    this.webSocket = null;
  }

  scheduleReconnect() {
    this.closeConnection();
    const backoffMs = Math.min(MIN_BACKOFF_MS * 2 ** this.failureCount, MAX_BACKOFF_MS);
    this.failureCount += 1;
    // Jitter spreads the reconnections of all clients after a server restart.
    this.setTimer(() => this.openConnection(), backoffMs * (0.5 + Math.random() / 2));
  }

  sendPing() {
    this.writeMessage("ping", {});
    this.setTimer(() => this.scheduleReconnect(), REPLY_TIMEOUT_MS);
  }

  handleMessage(message) {
    if (!message) return;
    this.setTimer(() => this.sendPing(), PING_INTERVAL_MS);
    if (message.type === "auth:ok") {
      this.isSubscribed = true;
      this.failureCount = 0;
      this.options.onSubscribed();
    } else if (message.type !== "pong") {
      this.options.onEvent(message.type, message.data);
    }
  }

  handleClose(code) {
    this.scheduleReconnect();
    if (code === UNAUTHORIZED_CLOSE_CODE) this.options.onUnauthorized();
  }
}

export const socket = new SocketClient();
