import { createUserStore } from "./createUserStore";

const LOCK_TIMEOUT_MS = 5 * 60 * 1000;

const INITIAL_STATE = { isBiometricEnabled: false, lastUsedAt: 0, isLockDue: false, isLockDeferred: false };

const checkLockDue = ({ isBiometricEnabled, isLockDue, lastUsedAt }) => {
  const idleMs = Date.now() - lastUsedAt;
  // A negative duration means that the phone's clock was set back.
  return isLockDue || (isBiometricEnabled && (idleMs >= LOCK_TIMEOUT_MS || idleMs < 0));
};

// Deciding during rehydration locks a cold start before its first frame.
const mergeStoredState = (storedState, currentState) => {
  const state = { ...currentState, ...storedState };
  return { ...state, isLockDue: checkLockDue(state) };
};

export const useSecurityStore = createUserStore(() => INITIAL_STATE, { name: "security", merge: mergeStoredState });

export const useIsAppLocked = () => useSecurityStore((state) => state.isLockDue && !state.isLockDeferred);

export const setBiometricEnabled = (isBiometricEnabled) =>
  useSecurityStore.setState({ isBiometricEnabled, lastUsedAt: Date.now() });

export const recordUse = () => useSecurityStore.setState({ lastUsedAt: Date.now() });

export const lockIfIdle = () => useSecurityStore.setState((state) => ({ isLockDue: checkLockDue(state) }));

export const unlockApp = () => useSecurityStore.setState({ isLockDue: false, lastUsedAt: Date.now() });

/** While a driver is online, a lock that is due waits, so that it never hides an offer. */
export const setLockDeferred = (isLockDeferred) => useSecurityStore.setState({ isLockDeferred });
