import { createUserStore } from "./createUserStore";

/** `toasts` is a queue; the first entry is on screen. */
export const useToastStore = createUserStore(() => ({ toasts: [] }));

/** Queues a toast, unless one with the same `message` is already queued. */
export const showToast = ({ message, tone = "info", onPress }) =>
  useToastStore.setState(({ toasts }) =>
    toasts.some((toast) => toast.message === message)
      ? { toasts }
      : { toasts: [...toasts, { message, tone, onPress }] },
  );

export const dismissToast = (toast) =>
  useToastStore.setState(({ toasts }) => ({ toasts: toasts.filter((entry) => entry !== toast) }));
