import { screen } from "@testing-library/react-native";
import { createElement } from "react";

import { fakeSocketServer } from "../support";
import { buildDriverLocation, buildOrder } from "../support/buildOrder";
import { createFakeServices } from "../support/createFakeServices";
import { renderTracking } from "./renderTracking";

// Every part of the sheet renders text, so the rendered texts identify the parts that rendered.
const mockRenderedTexts = [];
jest.mock("../../app/components/ui/Text", () => {
  const { default: renderText } = jest.requireActual("../../app/components/ui/Text");
  const RecordingText = (props) => {
    mockRenderedTexts.push(props.children);
    return renderText(props);
  };
  return { __esModule: true, default: RecordingText };
});

test("a location event re-renders only the driver's marker and the arrival time", async () => {
  const { mapRenderer } = createFakeServices();
  const Surface = jest.fn((props) => createElement(mapRenderer.Surface, props));
  const Marker = jest.fn((props) => createElement(mapRenderer.Marker, props));
  await renderTracking(buildOrder("accepted"), { services: { mapRenderer: { Surface, Marker } } });
  await fakeSocketServer.emit("driver:location", buildDriverLocation(0));
  await screen.findByTestId("driver-marker");
  [Surface, Marker].forEach((component) => component.mockClear());
  mockRenderedTexts.length = 0;

  await fakeSocketServer.emit(
    "driver:location",
    buildDriverLocation(5, { lat: -6.179, lng: 106.829, etaSeconds: 120 }),
  );

  expect(mockRenderedTexts).toEqual([2, "min"]);
  expect(Marker.mock.calls.map(([props]) => props.location)).toMatchObject([{ lat: -6.179, lng: 106.829 }]);
  expect(Surface).not.toHaveBeenCalled();
});
