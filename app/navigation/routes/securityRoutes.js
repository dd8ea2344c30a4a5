import ChangePinScreen from "../../screens/security/ChangePinScreen";
import ResetPinScreen from "../../screens/security/ResetPinScreen";

export default [
  { name: "ChangePin", component: ChangePinScreen },
  { name: "ResetPin", component: ResetPinScreen },
];
