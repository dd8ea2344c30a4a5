import { getSnapPoints, INITIAL_SNAP_INDEX } from "../../app/components/map/MapSheet";

const SHORT_SCREEN = { screenHeight: 568, headerHeight: 165, contentHeight: 900, footerHeight: 76 };

test("the sheet opens at its default minimum height on a short screen", () => {
  expect(getSnapPoints(SHORT_SCREEN)[INITIAL_SNAP_INDEX]).toBe(208);
});

test("a lower minInitialHeight leaves more of a short screen to the map", () => {
  expect(getSnapPoints({ ...SHORT_SCREEN, minInitialHeight: 120 })[INITIAL_SNAP_INDEX]).toBe(120);
});
