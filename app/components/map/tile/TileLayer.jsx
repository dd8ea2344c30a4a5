import { Image, StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { projectLocation, TILE_SIZE_DP, toScreenPoint } from "../camera";
import { listTiles } from "./tileRange";

// Adjacent tiles overlap, because fractional scaling otherwise leaves hairline gaps between them.
const TILE_OVERLAP_DP = 0.5;

/** Draws the tiles of one zoom level under a single transform. */
const TileLayer = ({ range, tileSource, camera, viewport }) => {
  // Offsets are relative to the map's central tile: absolute ones exceed the precision of native 32-bit transforms.
  const { zoom } = range;
  const tileCount = 2 ** zoom;
  const center = projectLocation(tileSource.center);
  const originX = Math.floor(center.x * tileCount);
  const originY = Math.floor(center.y * tileCount);

  const transformStyle = useAnimatedStyle(() => {
    const { x, y } = toScreenPoint({ x: originX / tileCount, y: originY / tileCount }, camera.get(), viewport);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: 2 ** (camera.get().zoom - zoom) }] };
  });

  return (
    <Animated.View style={[styles.layer, transformStyle]}>
      {listTiles(range, tileSource.urlTemplate).map(({ x, y, uri }) => (
        <Image
          key={uri}
          testID="map-tile"
          source={{ uri }}
          fadeDuration={0}
          style={[styles.tile, { left: (x - originX) * TILE_SIZE_DP, top: (y - originY) * TILE_SIZE_DP }]}
        />
      ))}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    width: TILE_SIZE_DP,
    height: TILE_SIZE_DP,
    transformOrigin: "left top",
    pointerEvents: "none",
  },
  tile: { position: "absolute", width: TILE_SIZE_DP + TILE_OVERLAP_DP, height: TILE_SIZE_DP + TILE_OVERLAP_DP },
});

export default TileLayer;
