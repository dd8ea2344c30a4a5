import CodeEntryScreen from "../../screens/auth/CodeEntryScreen";
import PhoneEntryScreen from "../../screens/auth/PhoneEntryScreen";
import PinSetupScreen from "../../screens/auth/PinSetupScreen";
import ProfileSetupScreen from "../../screens/auth/ProfileSetupScreen";
import WelcomeScreen from "../../screens/auth/WelcomeScreen";

export const welcomeRoutes = [{ name: "Welcome", component: WelcomeScreen }];

export const signInRoutes = [
  { name: "PhoneEntry", component: PhoneEntryScreen },
  { name: "CodeEntry", component: CodeEntryScreen },
];

export const profileSetupRoutes = [
  { name: "ProfileSetup", component: ProfileSetupScreen },
  { name: "PinSetup", component: PinSetupScreen },
];
