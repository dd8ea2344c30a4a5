import { fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import MapView from "react-native-maps";

import { projectLocation } from "../../app/components/map/camera";
import NativeMapSurface from "../../app/components/map/native/NativeMapSurface";

jest.mock("react-native-maps", () => require("./fakeReactNativeMaps"));

const createCamera = (lat, lng) => ({ ...projectLocation({ lat, lng }), zoom: 15 });

test("a camera move that the map ignored before it was ready is repeated", () => {
  const ref = createRef();
  const viewport = { width: 390, height: 844 };
  render(<NativeMapSurface ref={ref} tileSource={{}} initialCamera={createCamera(-6.1, 106.7)} viewport={viewport} />);
  jest.spyOn(MapView.prototype, "animateToRegion").mockImplementationOnce(() => {});
  ref.current.moveCamera(createCamera(-6.2, 106.8));

  fireEvent(screen.getByTestId("native-map"), "mapReady");

  expect(screen.UNSAFE_getByType(MapView).instance.region.longitude).toBeCloseTo(106.8);
});

test("a drag on a map that is not interactive starts no gesture", () => {
  const onGestureStart = jest.fn();
  const props = { tileSource: {}, initialCamera: createCamera(-6.1, 106.7), viewport: { width: 390, height: 200 } };
  render(<NativeMapSurface {...props} isInteractive={false} onGestureStart={onGestureStart} />);

  fireEvent(screen.getByTestId("native-map"), "panDrag");

  expect(onGestureStart).not.toHaveBeenCalled();
});
