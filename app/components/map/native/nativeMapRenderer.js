import NativeMapSurface from "./NativeMapSurface";
import NativeMarker from "./NativeMarker";

/** Draws the map with react-native-maps. On Android it needs a Google Maps key, although it shows only our tiles. */
export const nativeMapRenderer = { Surface: NativeMapSurface, Marker: NativeMarker };
