import { projectLocation, TILE_SIZE_DP, toWorldPoint, unprojectPoint } from "../camera";

export const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

export const toRegion = (camera, viewport) => {
  const northWest = unprojectPoint(toWorldPoint({ x: 0, y: 0 }, camera, viewport));
  const southEast = unprojectPoint(toWorldPoint({ x: viewport.width, y: viewport.height }, camera, viewport));
  return {
    ...toCoordinate(unprojectPoint(camera)),
    latitudeDelta: northWest.lat - southEast.lat,
    longitudeDelta: southEast.lng - northWest.lng,
  };
};

export const toCamera = ({ latitude, longitude, longitudeDelta }, viewport) => ({
  ...projectLocation({ lat: latitude, lng: longitude }),
  zoom: Math.log2((viewport.width * 360) / (longitudeDelta * TILE_SIZE_DP)),
});
