import { act, fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import MapView, { Marker, UrlTile } from "react-native-maps";
import { getAnimatedStyle } from "react-native-reanimated";

import { projectLocation, toScreenPoint, toWorldPoint } from "../../app/components/map/camera";
import { nativeMapRenderer } from "../../app/components/map/native/nativeMapRenderer";
import { toCamera, toRegion } from "../../app/components/map/native/region";
import { tileMapRenderer } from "../../app/components/map/tile/tileMapRenderer";
import TileMarker from "../../app/components/map/tile/TileMarker";

// A harness reads and operates one renderer in screen coordinates, so that the same tests run against both.

export const VIEWPORT = Dimensions.get("window");

const findMarker = (markerType, label) =>
  screen.UNSAFE_getAllByType(markerType).find((marker) => marker.findAllByProps({ "aria-label": label }).length > 0);

export const tileHarness = {
  name: "tile renderer",
  renderer: tileMapRenderer,
  getTileUrl: () => screen.getAllByTestId("map-tile")[0].props.source.uri,
  getMarkerPoint: (label) => {
    const marker = findMarker(TileMarker, label);
    const { size, anchor } = marker.props;
    const [{ translateX }, { translateY }] = getAnimatedStyle(marker.findByType("View")).transform;
    return { x: translateX + anchor.x * size.width, y: translateY + anchor.y * size.height };
  },
  pan: (translationX) =>
    act(async () =>
      fireGestureHandler(getByGestureTestId("map-pan"), [
        { state: State.BEGAN, translationX: 0 },
        { state: State.ACTIVE, translationX: 0 },
        { state: State.ACTIVE, translationX },
        { state: State.END, translationX, velocityX: 0, velocityY: 0 },
      ]),
    ),
};

const getNativeCamera = () => toCamera(screen.UNSAFE_getByType(MapView).instance.region, VIEWPORT);

export const nativeHarness = {
  name: "react-native-maps renderer",
  renderer: nativeMapRenderer,
  getTileUrl: () => screen.UNSAFE_getByType(UrlTile).props.urlTemplate,
  getMarkerPoint: (label) => {
    const { latitude, longitude } = findMarker(Marker, label).instance.getCoordinate();
    return toScreenPoint(projectLocation({ lat: latitude, lng: longitude }), getNativeCamera(), VIEWPORT);
  },
  pan: (translationX) =>
    act(async () => {
      const camera = getNativeCamera();
      const center = toWorldPoint({ x: VIEWPORT.width / 2 - translationX, y: VIEWPORT.height / 2 }, camera, VIEWPORT);
      fireEvent(screen.getByTestId("native-map"), "panDrag");
      screen.UNSAFE_getByType(MapView).instance.animateToRegion(toRegion({ ...camera, ...center }, VIEWPORT));
    }),
};
