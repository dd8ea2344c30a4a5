import { Platform } from "react-native";

import App from "../App";
import RootNavigator from "../app/navigation/RootNavigator";
import { exposeNavigation } from "./exposeNavigation";
import { testSettings } from "./settings";
import DevMenu from "./tools/DevMenu";
import SmsNotice from "./tools/SmsNotice";

// require() evaluates only the chosen module; several phone adapters throw when a browser imports them.
const { services } =
  Platform.OS === "web" ? require("./services/browserServices") : require("./services/phoneServices");

if (testSettings) exposeNavigation(testSettings);

const DevApp = () => (
  <App services={services}>
    <RootNavigator>{!testSettings && <DevMenu />}</RootNavigator>
    {!testSettings && <SmsNotice />}
  </App>
);

export default DevApp;
