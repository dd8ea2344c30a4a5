// The system can start the app only to run this task, so it is defined before anything renders.
import "./app/tasks/driverLocationTask";

import { registerRootComponent } from "expo";
import { createElement } from "react";

import App from "./App";
import { selectMapRenderer } from "./app/components/map/selectMapRenderer";
import { deviceServices } from "./app/services/deviceServices";
import { createTileService } from "./app/services/tileService";

const services = {
  ...deviceServices,
  mapRenderer: selectMapRenderer(),
  // `npm run map:build` writes these files.
  tiles: createTileService({
    archiveModule: require("./assets/map/tiles.zip"),
    manifest: require("./assets/map/manifest.json"),
  }),
};

registerRootComponent(() => createElement(App, { services }));
