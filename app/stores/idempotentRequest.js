import { randomUUID } from "expo-crypto";

import { ApiError, CLIENT_ERROR_CODES, isRefusal } from "../api/ApiError";
import { getStoredResponse } from "../api/generated/operations";
import { getCurrentUserStorage } from "./userStorage";

const LOOKUP_DELAYS_MS = [0, 1_000, 2_000];
// After this long, the server cannot still be processing a request that it has no record of.
const MAX_PROCESSING_MS = 5 * 60 * 1000;

const waitForDelay = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs));

/** The stored `{ key, sentAt }` of the last request in `scope` whose outcome is unknown. It never holds the body. */
const createKeyRecord = (scope) => {
  const storage = getCurrentUserStorage();
  const name = `idempotency:${scope}`;
  return {
    loadKey: async () => JSON.parse(await storage.getItem(name)),
    saveKey: (key) => storage.setItem(name, JSON.stringify({ key, sentAt: Date.now() })),
    removeKey: () => storage.removeItem(name),
  };
};

/** Resolves to `{ status: "succeeded", body }`, `{ status: "absent" }` or `{ status: "unknown" }`. */
const lookUpOutcome = async (key) => {
  try {
    return { status: "succeeded", body: (await getStoredResponse({ key })).body };
  } catch (error) {
    return { status: error.status === 404 ? "absent" : "unknown" };
  }
};

// The lookup can arrive before a slow request commits, so one "absent" is not final.
const pollOutcome = async (key) => {
  let outcome;
  for (const delayMs of LOOKUP_DELAYS_MS) {
    await waitForDelay(delayMs);
    outcome = await lookUpOutcome(key);
    if (outcome.status === "succeeded") break;
  }
  return outcome;
};

/**
 * Calls `sendWithKey(key)` and resolves to its response body. While an outcome is unknown, every later request in
 * `scope` reuses the key, so the server applies at most one of them.
 */
export const sendIdempotentRequest = async ({ scope, sendWithKey, onChecking }) => {
  const record = createKeyRecord(scope);
  const earlierRequest = await record.loadKey();
  const key = earlierRequest?.key ?? randomUUID();
  await record.saveKey(key);

  let outcome;
  try {
    outcome = { body: await sendWithKey(key) };
  } catch (error) {
    if (isRefusal(error) && !earlierRequest) {
      await record.removeKey();
      throw error;
    }
    // A refused retry says nothing about the earlier request, which may have succeeded.
    onChecking();
    outcome = await (isRefusal(error) ? lookUpOutcome(key) : pollOutcome(key));
    if (outcome.status === "absent") throw error;
    if (outcome.status === "unknown") throw new ApiError({ code: CLIENT_ERROR_CODES.outcomeUnknown });
  }
  await record.removeKey();
  return outcome.body;
};

/** Resolves to `{ body }` if an earlier request in `scope` turns out to have succeeded, otherwise to null. */
export const recoverIdempotentRequest = async ({ scope, onChecking }) => {
  const record = createKeyRecord(scope);
  const earlierRequest = await record.loadKey();
  if (!earlierRequest) return null;

  onChecking();
  const { status, body } = await lookUpOutcome(earlierRequest.key);
  const isAbandoned = status === "absent" && Date.now() - earlierRequest.sentAt > MAX_PROCESSING_MS;
  if (status === "succeeded" || isAbandoned) await record.removeKey();
  return status === "succeeded" ? { body } : null;
};
