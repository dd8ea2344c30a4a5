export { expect } from "@playwright/test";

export { navigate } from "./appPage";
export { expectText, getButton, pressButton } from "./controls";
export { test } from "./fixtures";
export { enterPin } from "./keypad";
export { dropResponses, failRequests, holdRequests, rewriteResponses, runBeforePosts, setOffline } from "./network";
export { createPhoneNumber, getBalance, getSmsCode, LONG_NAME, TEST_PIN } from "./users";
