import i18n from "../locales";
import { createUserStore } from "./createUserStore";
import { useIsTopLayer } from "./sheetStore";

/** `dialogs` is a queue; the first entry is on screen. */
const useDialogStore = createUserStore(() => ({ dialogs: [] }));

/** Returns the current dialog if the sheet `sheetId`, or without one the app's root, is the top layer. */
export const useLayerDialog = (sheetId) => {
  const isTopLayer = useIsTopLayer(sheetId);
  return useDialogStore(({ dialogs }) => (isTopLayer ? dialogs[0] : undefined));
};

/**
 * Resolves to true if the user confirms and to false otherwise.
 * Options: tone, illustration, title, message, confirmTitle, cancelTitle (adds a second button), isDestructive.
 */
export const showDialog = (options) =>
  new Promise((resolve) => {
    useDialogStore.setState(({ dialogs }) => ({ dialogs: [...dialogs, { ...options, resolve }] }));
  });

export const confirmAction = (options) =>
  showDialog({ tone: "warning", cancelTitle: i18n.t("common.cancel"), ...options });

export const confirmDeletion = ({ title, message }) =>
  confirmAction({ title, message, confirmTitle: i18n.t("common.delete"), isDestructive: true });

/** Asks whether typed input may be dropped. The texts are `title`, `message` and `confirm` under `keyPrefix`. */
export const confirmDiscard = (keyPrefix) =>
  confirmAction({
    title: i18n.t(`${keyPrefix}.title`),
    message: i18n.t(`${keyPrefix}.message`),
    confirmTitle: i18n.t(`${keyPrefix}.confirm`),
    isDestructive: true,
  });

export const closeDialog = (dialog, isConfirmed) => {
  useDialogStore.setState(({ dialogs }) => ({ dialogs: dialogs.filter((entry) => entry !== dialog) }));
  dialog.resolve(isConfirmed);
};
