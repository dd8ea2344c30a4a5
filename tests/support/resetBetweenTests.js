import AsyncStorage from "@react-native-async-storage/async-storage";
import { timeoutManager } from "@tanstack/react-query";
import { cleanup, configure } from "@testing-library/react-native";

import { resetUserStores } from "../../app/stores/createUserStore";
import { useSessionStore } from "../../app/stores/sessionStore";
import { takeContractViolations } from "./contract";
import { resetDevice } from "./device";
import { fakeApi } from "./fakeApi";
import { fakeSocketServer } from "./fakeSocketServer";

configure({ asyncUtilTimeout: 10_000 });

// The cache's garbage collection timers would keep the Jest process alive.
const unrefTimer = (timer) => timer.unref?.() ?? timer;
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => unrefTimer(setTimeout(callback, delayMs)),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => unrefTimer(setInterval(callback, delayMs)),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
  // Tests run the whole app, whose list, debounce and storage timers fire between a test's steps, and they wait for
  // results with findBy and waitFor. Testing Library still enables the flag inside each act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  useSessionStore.setState({ session: null });
  resetUserStores();
  await AsyncStorage.clear();
  resetDevice();
  fakeApi.reset();
  fakeSocketServer.reset();
});

afterEach(() => {
  cleanup();
  jest.useRealTimers();
  expect(takeContractViolations()).toEqual([]);
});
