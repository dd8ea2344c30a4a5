import TileMapSurface from "./TileMapSurface";
import TileMarker from "./TileMarker";

/** Draws the map with images and SVG. It needs no native map SDK and no map key. */
export const tileMapRenderer = { Surface: TileMapSurface, Marker: TileMarker };
