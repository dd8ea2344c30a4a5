import { sendRequest } from "../api/client";

const TOKENS_KEY = "tokensToRevoke";

const loadTokens = async (secureStore) => JSON.parse(await secureStore.getItem(TOKENS_KEY)) ?? [];

const saveTokens = (secureStore, tokens) => secureStore.setItem(TOKENS_KEY, JSON.stringify(tokens));

/** Resolves to whether the server no longer accepts `token`. The generated operation would send the current token. */
const revokeToken = (token) =>
  sendRequest({ method: "post", url: "/auth/logout", token }).then(
    () => true,
    (error) => error.status === 401,
  );

export const queueRevocation = async (secureStore, token) =>
  saveTokens(secureStore, [...(await loadTokens(secureStore)), token]);

/** Revokes the queued tokens, which also ends their push notifications. A token whose request fails stays queued. */
export const revokeQueuedTokens = async (secureStore) => {
  for (const token of await loadTokens(secureStore)) {
    if (!(await revokeToken(token))) continue;
    const remainingTokens = (await loadTokens(secureStore)).filter((queuedToken) => queuedToken !== token);
    await saveTokens(secureStore, remainingTokens);
  }
};
