import { randomUUID } from "node:crypto";

import { API_URL } from "./servers";

/** `get`, `post`, `put`, `patch` and `delete` resolve to the body and throw unless 2xx. `send` returns any response. */
export const createApiClient = (token) => {
  const send = async (method, path, body) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(API_URL + path, {
      method,
      headers: {
        "Idempotency-Key": randomUUID(),
        ...(isJson && { "Content-Type": "application/json" }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    return {
      status: response.status,
      body: response.headers.get("Content-Type")?.includes("json") && text ? JSON.parse(text) : text,
    };
  };

  const createMethod = (method) => async (path, body) => {
    const response = await send(method, path, body);
    if (response.status >= 300)
      throw new Error(`${method} ${path}: ${response.status} ${JSON.stringify(response.body)}`);
    return response.body;
  };

  return {
    send,
    get: createMethod("GET"),
    post: createMethod("POST"),
    put: createMethod("PUT"),
    patch: createMethod("PATCH"),
    delete: createMethod("DELETE"),
  };
};
