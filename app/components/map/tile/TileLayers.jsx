import { useState } from "react";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import TileLayer from "./TileLayer";
import { getTileRange, getTileZoom } from "./tileRange";

/** Draws the visible tiles over those of the next lower zoom level, which cover the gaps while tiles load. */
const TileLayers = ({ tileSource, worldBounds, camera, initialCamera, viewport }) => {
  const getRanges = (currentCamera) => {
    "worklet";
    const tileZoom = getTileZoom(currentCamera, tileSource);
    const zoomLevels = tileZoom > tileSource.minZoom ? [tileZoom - 1, tileZoom] : [tileZoom];
    return zoomLevels.map((zoom) => getTileRange({ camera: currentCamera, viewport, worldBounds, zoom }));
  };
  const [ranges, setRanges] = useState(() => getRanges(initialCamera));

  useAnimatedReaction(
    () => getRanges(camera.get()),
    (currentRanges, previousRanges) => {
      if (JSON.stringify(currentRanges) !== JSON.stringify(previousRanges)) {
        scheduleOnRN(setRanges, currentRanges);
      }
    },
    [tileSource, worldBounds, viewport],
  );

  return ranges.map((range) => (
    <TileLayer key={range.zoom} range={range} tileSource={tileSource} camera={camera} viewport={viewport} />
  ));
};

export default TileLayers;
