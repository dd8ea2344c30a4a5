export { buildModel } from "./buildModel";
export { setAppState, setOffline } from "./device";
export { apiError, fakeApi, networkError, TEST_USER, timeoutError } from "./fakeApi";
export { fakeSocketServer } from "./fakeSocketServer";
export { advanceTime, enterPin, enterText, pressButton, pressButtonWithoutWaiting } from "./interactions";
export { getCurrentRoute, renderApp, renderAppHook, renderScreen, TEST_SESSION } from "./render";
