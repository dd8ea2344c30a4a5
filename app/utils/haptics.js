import * as Haptics from "expo-haptics";

/** @param {"success" | "warning" | "error" | "selection"} type */
export const triggerHaptic = async (type) => {
  try {
    await (type === "selection" ? Haptics.selectionAsync() : Haptics.notificationAsync(type));
  } catch {
    // A device without a haptic engine rejects the call, which must not fail the user's action.
  }
};
