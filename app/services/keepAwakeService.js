import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

/** The screen stays on while at least one `tag` is active. */
export const keepAwakeService = {
  activateTag: (tag) => activateKeepAwakeAsync(tag),
  deactivateTag: (tag) => deactivateKeepAwake(tag),
};
