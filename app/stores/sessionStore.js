import { create } from "zustand";

/**
 * `session` is null while signed out, otherwise `{ id, token, needsProfileSetup }`.
 * `id` is local to the device and names the session's stored data. sessionLifecycle.js makes every change.
 */
export const useSessionStore = create(() => ({ session: null }));

export const getSession = () => useSessionStore.getState().session;
