export { buildModel } from "./buildModel";
export { setAppState, setOffline } from "./device";
export { buildApiError, buildNetworkError, buildTimeoutError, fakeApi, TEST_PIN, TEST_USER } from "./fakeApi";
export { fakeSocketServer } from "./fakeSocketServer";
export {
  advanceTime,
  enterPin,
  enterText,
  pressButton,
  pressButtonWithoutWaiting,
  pressRadio,
  setSwitch,
} from "./interactions";
export { EmptyScreen, getCurrentRoute, renderApp, renderAppHook, renderScreen, TEST_SESSION } from "./render";
