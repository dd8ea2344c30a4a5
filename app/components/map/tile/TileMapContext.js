import { createContext } from "react";

/** Gives markers `{camera, viewport}` of the enclosing TileMapSurface; `camera` is a shared value. */
export const TileMapContext = createContext(null);
