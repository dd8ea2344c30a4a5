import { createContext } from "react";

/**
 * The heights that a screen's controls cover above and below the map. `bottom` is used to fit the camera;
 * `controlsBottom` is greater while the sheet is fully open, and keeps the attribution visible.
 */
export const MapInsetsContext = createContext({ top: 0, bottom: 0, controlsBottom: 0 });
