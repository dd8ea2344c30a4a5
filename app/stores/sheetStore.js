import { create } from "zustand";

// A native modal covers everything outside it, so dialogs and toasts render inside the topmost open sheet.
const useSheetStore = create(() => ({ sheetIds: [] }));

/** Records an open sheet and returns the function that removes it. */
export const registerSheet = (sheetId) => {
  useSheetStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
  return () => useSheetStore.setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));
};

/** An undefined `sheetId` stands for the app's root, which is the top layer while no sheet is open. */
export const useIsTopLayer = (sheetId) => useSheetStore(({ sheetIds }) => sheetIds.at(-1) === sheetId);
