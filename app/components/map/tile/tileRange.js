import { clampValue, getLegibleTileZoom, toWorldPoint } from "../camera";

const PREFETCH_MARGIN_DP = 64;

export const getTileZoom = (camera, tileSource) => {
  "worklet";
  return clampValue(getLegibleTileZoom(camera.zoom), tileSource.minZoom, tileSource.maxZoom);
};

/** Returns the inclusive range of tile indexes at `zoom` that lie both in the viewport and in `worldBounds`. */
export const getTileRange = ({ camera, viewport, worldBounds, zoom }) => {
  "worklet";
  const tileCount = 2 ** zoom;
  const start = toWorldPoint({ x: -PREFETCH_MARGIN_DP, y: -PREFETCH_MARGIN_DP }, camera, viewport);
  const endOnScreen = { x: viewport.width + PREFETCH_MARGIN_DP, y: viewport.height + PREFETCH_MARGIN_DP };
  const end = toWorldPoint(endOnScreen, camera, viewport);
  return {
    zoom,
    minX: Math.floor(Math.max(start.x, worldBounds.minX) * tileCount),
    minY: Math.floor(Math.max(start.y, worldBounds.minY) * tileCount),
    maxX: Math.floor(Math.min(end.x, worldBounds.maxX) * tileCount),
    maxY: Math.floor(Math.min(end.y, worldBounds.maxY) * tileCount),
  };
};

export const listTiles = ({ zoom, minX, minY, maxX, maxY }, urlTemplate) => {
  const tiles = [];
  for (let x = minX; x <= maxX; x += 1) {
    for (let y = minY; y <= maxY; y += 1) {
      tiles.push({ x, y, uri: urlTemplate.replace("{z}", zoom).replace("{x}", x).replace("{y}", y) });
    }
  }
  return tiles;
};
