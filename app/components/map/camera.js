// A camera is `{x, y, zoom}`: the viewport's center in Web Mercator world coordinates, which run from 0 to 1
// eastwards and southwards. Functions marked "worklet" also run on the UI thread.

export const TILE_SIZE_DP = 256;
export const MIN_ZOOM = 10;
export const MAX_ZOOM = 18;
export const CAMERA_ANIMATION_MS = 450;
const MAX_FIT_ZOOM = 16;
const MIN_FIT_SIZE_DP = 40;
// Labels are part of the tiles, so they are legible and sharp only between these scales of a tile.
const MIN_TILE_SCALE = 0.85;
const MAX_TILE_SCALE = 1.3;

export const clampValue = (value, min, max) => {
  "worklet";
  return Math.min(Math.max(value, min), max);
};

export const getWorldSize = (zoom) => {
  "worklet";
  return TILE_SIZE_DP * 2 ** zoom;
};

/** Returns the highest whole zoom level whose tiles are drawn at MIN_TILE_SCALE or more at `zoom`. */
export const getLegibleTileZoom = (zoom) => {
  "worklet";
  return Math.floor(zoom - Math.log2(MIN_TILE_SCALE));
};

export const projectLocation = ({ lat, lng }) => ({
  x: (lng + 180) / 360,
  y: 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI),
});

export const unprojectPoint = ({ x, y }) => ({
  lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
  lng: x * 360 - 180,
});

export const projectBounds = ({ south, west, north, east }) => {
  const { x: minX, y: minY } = projectLocation({ lat: north, lng: west });
  const { x: maxX, y: maxY } = projectLocation({ lat: south, lng: east });
  return { minX, minY, maxX, maxY };
};

export const toScreenPoint = (worldPoint, camera, viewport) => {
  "worklet";
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: (worldPoint.x - camera.x) * worldSize + viewport.width / 2,
    y: (worldPoint.y - camera.y) * worldSize + viewport.height / 2,
  };
};

export const toWorldPoint = (screenPoint, camera, viewport) => {
  "worklet";
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: camera.x + (screenPoint.x - viewport.width / 2) / worldSize,
    y: camera.y + (screenPoint.y - viewport.height / 2) / worldSize,
  };
};

/** Returns the camera that shows `worldPoint` at `screenPoint`. */
export const alignCamera = ({ worldPoint, screenPoint, zoom, viewport }) => {
  "worklet";
  const worldSize = getWorldSize(zoom);
  return {
    x: worldPoint.x - (screenPoint.x - viewport.width / 2) / worldSize,
    y: worldPoint.y - (screenPoint.y - viewport.height / 2) / worldSize,
    zoom,
  };
};

/** Returns the screen point at the center of the area that `padding` leaves uncovered. */
const getPaddedCenter = (viewport, { top, right, bottom, left }) => ({
  x: (left + viewport.width - right) / 2,
  y: (top + viewport.height - bottom) / 2,
});

/** Returns the closest camera with sharp tiles that shows every one of `locations` inside `padding`. */
export const fitCamera = ({ locations, viewport, padding }) => {
  const points = locations.map(projectLocation);
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const [minX, maxX] = [Math.min(...xValues), Math.max(...xValues)];
  const [minY, maxY] = [Math.min(...yValues), Math.max(...yValues)];
  const width = Math.max(viewport.width - padding.left - padding.right, MIN_FIT_SIZE_DP);
  const height = Math.max(viewport.height - padding.top - padding.bottom, MIN_FIT_SIZE_DP);
  const worldSize = Math.min(width / (maxX - minX), height / (maxY - minY));
  const zoom = clampValue(Math.log2(worldSize / TILE_SIZE_DP), MIN_ZOOM, MAX_FIT_ZOOM);

  return alignCamera({
    worldPoint: { x: (minX + maxX) / 2, y: (minY + maxY) / 2 },
    screenPoint: getPaddedCenter(viewport, padding),
    zoom: Math.min(zoom, getLegibleTileZoom(zoom) + Math.log2(MAX_TILE_SCALE)),
    viewport,
  });
};

export const isLocationVisible = ({ location, camera, viewport, padding }) => {
  const { x, y } = toScreenPoint(projectLocation(location), camera, viewport);
  return (
    x >= padding.left &&
    x <= viewport.width - padding.right &&
    y >= padding.top &&
    y <= viewport.height - padding.bottom
  );
};
