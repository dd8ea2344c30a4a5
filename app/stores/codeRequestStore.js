import { createUserStore } from "./createUserStore";

/** The number that last received a sign-in code, and the time (Date.now()) from which it may get another. */
export const useCodeRequestStore = createUserStore(() => ({ phone: null, resendAt: 0, resendDelaySeconds: 0 }));
