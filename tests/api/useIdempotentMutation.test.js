import AsyncStorage from "@react-native-async-storage/async-storage";
import { act } from "@testing-library/react-native";

import { createTopup } from "../../app/api/generated/operations";
import { useIdempotentMutation } from "../../app/hooks/useIdempotentMutation";
import {
  advanceTime,
  buildApiError,
  buildNetworkError,
  buildTimeoutError,
  fakeApi,
  renderAppHook,
  setOffline,
  TEST_PIN,
} from "../support";

const BODY = { amount: 50_000, method: "virtual_account" };
const STORED_RESPONSE = { statusCode: 201, body: { amount: 50_000 } };
const onSuccess = jest.fn();

const renderMutation = () =>
  renderAppHook(() =>
    useIdempotentMutation({
      scope: "topup",
      mutationFn: (variables, idempotencyKey) => createTopup({ body: variables.body, idempotencyKey }),
      onSuccess,
    }),
  );

const submitAndSettle = async (result) => {
  await act(async () => void result.current.submitRequest({ body: BODY, pin: TEST_PIN }));
  await advanceTime(5_000);
};

const listSentKeys = () => fakeApi.getRequests("createTopup").map((request) => request.idempotencyKey);

const dumpStorage = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

beforeEach(() => {
  fakeApi.on("getStoredResponse", buildApiError(404, "not_found"));
});

test("a double tap sends one request", async () => {
  fakeApi.on("createTopup");
  const { result } = await renderMutation();

  await act(() =>
    Promise.all([result.current.submitRequest({ body: BODY }), result.current.submitRequest({ body: BODY })]),
  );

  expect(listSentKeys()).toHaveLength(1);
});

test("two successful requests use different keys", async () => {
  fakeApi.on("createTopup");
  const { result } = await renderMutation();

  await submitAndSettle(result);
  await submitAndSettle(result);

  expect(new Set(listSentKeys()).size).toBe(2);
});

test("the key is stored before the request is sent", async () => {
  let storageAtRequest;
  fakeApi.on("createTopup", async () => {
    storageAtRequest = await dumpStorage();
  });
  const { result } = await renderMutation();

  await submitAndSettle(result);

  expect(storageAtRequest).toContain(listSentKeys()[0]);
});

test("the PIN is never stored", async () => {
  const { result } = await renderMutation();

  await submitAndSettle(result);

  expect(await dumpStorage()).not.toContain(TEST_PIN);
});

test("a refusal is reported without a lookup", async () => {
  fakeApi.on("createTopup", buildApiError(409, "balance_cap_exceeded"));
  const { result } = await renderMutation();

  await submitAndSettle(result);

  expect(result.current.error.code).toBe("balance_cap_exceeded");
  expect(fakeApi.getRequests("getStoredResponse")).toEqual([]);
});

test("a timeout enters the checking state", async () => {
  fakeApi.on("createTopup", buildTimeoutError());
  fakeApi.on("getStoredResponse", () => new Promise(() => {}));
  const { result } = await renderMutation();

  await submitAndSettle(result);

  expect(result.current).toMatchObject({ isChecking: true, isPending: true, error: null });
});

test.each([
  ["timeout", buildTimeoutError()],
  ["lost connection", buildNetworkError()],
  ["503", buildApiError(503, "service_unavailable")],
])("a %s on a request that succeeded ends in success", async (_, failure) => {
  fakeApi.on("createTopup", failure);
  fakeApi.on("getStoredResponse", STORED_RESPONSE);
  const { result } = await renderMutation();

  await submitAndSettle(result);

  expect(onSuccess.mock.calls).toEqual([[{ amount: 50_000 }]]);
});

test("a retry after a timeout reuses the key", async () => {
  fakeApi.on("createTopup", buildTimeoutError());
  const { result } = await renderMutation();

  await submitAndSettle(result);
  await submitAndSettle(result);

  const [firstKey, secondKey] = listSentKeys();
  expect(secondKey).toBe(firstKey);
});

test("a refused retry reports the success of the earlier request", async () => {
  fakeApi.on("createTopup", buildTimeoutError());
  const { result } = await renderMutation();
  await submitAndSettle(result);
  fakeApi.on("createTopup", buildApiError(409, "idempotency_key_reused"));
  fakeApi.on("getStoredResponse", STORED_RESPONSE);

  await submitAndSettle(result);

  expect(onSuccess).toHaveBeenCalledTimes(1);
});

test("an unreachable server leaves the outcome unknown", async () => {
  fakeApi.on("createTopup", buildTimeoutError());
  fakeApi.on("getStoredResponse", buildNetworkError());
  const { result } = await renderMutation();

  await submitAndSettle(result);

  expect(result.current.error.code).toBe("outcome_unknown");
});

test("an unknown outcome resolves when the network returns", async () => {
  fakeApi.on("createTopup", buildTimeoutError());
  fakeApi.on("getStoredResponse", buildNetworkError());
  const { result } = await renderMutation();
  await submitAndSettle(result);
  await setOffline(true);
  fakeApi.on("getStoredResponse", STORED_RESPONSE);

  await setOffline(false);

  expect(onSuccess).toHaveBeenCalledTimes(1);
});

test("a request that succeeded before a restart is reported and not resent", async () => {
  const { result, restartApp } = await renderMutation();
  await submitAndSettle(result);
  fakeApi.on("getStoredResponse", STORED_RESPONSE);

  await restartApp();

  expect(onSuccess).toHaveBeenCalledTimes(1);
  expect(listSentKeys()).toHaveLength(1);
});

test("a retry after a restart reuses the key", async () => {
  const { result, restartApp } = await renderMutation();
  await submitAndSettle(result);
  await restartApp();

  await submitAndSettle(result);

  const [firstKey, secondKey] = listSentKeys();
  expect(secondKey).toBe(firstKey);
});
