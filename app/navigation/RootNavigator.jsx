import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { navigationTheme } from "../constants/navigationTheme";
import { useLanguageSync } from "../hooks/auth/useLanguageSync";
import { useSocketConnection } from "../hooks/useSocketConnection";
import { usePreferencesStore } from "../stores/preferencesStore";
import { useSessionStore } from "../stores/sessionStore";
import DrawerNavigator from "./DrawerNavigator";
import { DRAWER_ROUTE_NAME, navigationRef } from "./navigationRef";
import { overlays } from "./overlays";
import { stackRoutes } from "./routes";
import { profileSetupRoutes, signInRoutes, welcomeRoutes } from "./routes/authRoutes";

const Stack = createNativeStackNavigator();

const signedInRoutes = [{ name: DRAWER_ROUTE_NAME, component: DrawerNavigator }, ...stackRoutes];

const selectRoutes = (session, hasSeenWelcome) => {
  if (!session) return hasSeenWelcome ? signInRoutes : welcomeRoutes;
  return session.needsProfileSetup ? profileSetupRoutes : signedInRoutes;
};

/** `children` render above every screen, inside the navigation container. */
const RootNavigator = ({ children }) => {
  const session = useSessionStore((state) => state.session);
  const hasSeenWelcome = usePreferencesStore((state) => state.hasSeenWelcome);
  const routes = selectRoutes(session, hasSeenWelcome);
  useSocketConnection();
  useLanguageSync();

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {routes.map(({ name, component, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
      {routes === signedInRoutes && overlays.map((Overlay, index) => <Overlay key={index} />)}
      {children}
    </NavigationContainer>
  );
};

export default RootNavigator;
