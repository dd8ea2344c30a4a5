import AsyncStorage from "@react-native-async-storage/async-storage";
import { timeoutManager } from "@tanstack/react-query";
import { cleanup, configure } from "@testing-library/react-native";

import { resetUserStores } from "../../app/stores/createUserStore";
import { useSessionStore } from "../../app/stores/sessionStore";
import { takeContractViolations } from "./contract";
import { resetDevice } from "./device";
import { fakeApi } from "./fakeApi";
import { fakeSocketServer } from "./fakeSocketServer";

const START_TIME = new Date("2027-01-11T09:41:00+07:00");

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
  jest.useFakeTimers({ now: START_TIME });
  jest.clearAllMocks();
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
