import { registerRootComponent } from "expo";
import { createElement } from "react";
import { Platform } from "react-native";

import App from "../App";
import { exposeNavigation } from "./exposeNavigation";
import { testSettings } from "./settings";

// require() evaluates only the chosen module; several phone adapters throw when a browser imports them.
const { services } =
  Platform.OS === "web" ? require("./services/browserServices") : require("./services/phoneServices");

if (testSettings) exposeNavigation(testSettings);

registerRootComponent(() => createElement(App, { services }));
