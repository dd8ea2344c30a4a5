import { fitCamera, getLegibleTileZoom } from "../../app/components/map/camera";

const LOCATIONS = [
  { lat: -6.1767, lng: 106.8306 },
  { lat: -6.1951, lng: 106.8209 },
];
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

test.each([150, 175, 200, 225, 250, 275])("a fit into %i dp draws the tiles near their own size", (height) => {
  const { zoom } = fitCamera({ locations: LOCATIONS, viewport: { width: 390, height }, padding: NO_PADDING });

  const tileScale = 2 ** (zoom - getLegibleTileZoom(zoom));

  expect(tileScale).toBeGreaterThanOrEqual(0.85);
  expect(tileScale).toBeLessThan(1.31);
});

test("between two zoom levels, the lower level's tiles are enlarged", () => {
  expect(getLegibleTileZoom(14.6)).toBe(14);
});
