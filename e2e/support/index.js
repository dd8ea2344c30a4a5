export { expect } from "@playwright/test";

export { navigate } from "./appPage";
export { test } from "./fixtures";
export { dropResponses, failRequests, holdRequests, rewriteResponses, setOffline } from "./network";
export { createPhoneNumber, fundUser, getSmsCode, LONG_NAME, signIn, TEST_PIN } from "./users";
