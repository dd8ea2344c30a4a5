import { randomUUID } from "node:crypto";

import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render, screen, waitFor } from "@testing-library/react-native";

import App from "../../App";
import { useSocketConnection } from "../../app/hooks/useSocketConnection";
import { DRAWER_ROUTE_NAME, navigationRef } from "../../app/navigation/navigationRef";
import { overlays } from "../../app/navigation/overlays";
import { drawerRoutes, stackRoutes } from "../../app/navigation/routes";
import { resetUserStores } from "../../app/stores/createUserStore";
import { usePreferencesStore } from "../../app/stores/preferencesStore";
import { useSessionStore } from "../../app/stores/sessionStore";
import { createFakeServices } from "./createFakeServices";

export const TEST_SESSION = { token: "test-token", needsProfileSetup: false };

const SUBJECT_ROUTE_NAME = "Subject";
const Stack = createNativeStackNavigator();
export const EmptyScreen = () => null;

const SingleScreenNavigator = ({ component, params }) => {
  useSocketConnection();
  const otherRouteNames = [DRAWER_ROUTE_NAME, ...[...drawerRoutes, ...stackRoutes].map((route) => route.name)];
  const initialState = { routes: [{ name: DRAWER_ROUTE_NAME }, { name: SUBJECT_ROUTE_NAME, params }] };

  return (
    <NavigationContainer ref={navigationRef} initialState={initialState}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name={SUBJECT_ROUTE_NAME} component={component} />
        {otherRouteNames.map((name) => (
          <Stack.Screen key={name} name={name} component={EmptyScreen} />
        ))}
      </Stack.Navigator>
      {overlays.map((Overlay, index) => (
        <Overlay key={index} />
      ))}
    </NavigationContainer>
  );
};

const mountApp = async (services, children) => {
  render(<App services={services}>{children}</App>);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await act(async () => {});
};

const launchApp = async (children, { session = TEST_SESSION, preferences, services: serviceOverrides } = {}) => {
  const services = { ...createFakeServices(), ...serviceOverrides };
  // The previous test's cache can still be written after it ends, and only a new id keeps it out of this session.
  if (session) await services.secureStore.setItem("session", JSON.stringify({ id: randomUUID(), ...session }));
  usePreferencesStore.setState({
    ...usePreferencesStore.getInitialState(),
    hasSeenWelcome: true,
    language: "en",
    ...preferences,
  });
  await mountApp(services, children);

  /** Drops everything in memory and starts again from what the device stored. */
  const restartApp = async () => {
    screen.unmount();
    useSessionStore.setState({ session: null });
    resetUserStores();
    await mountApp(services, children);
  };
  return { services, restartApp };
};

/** Renders the whole app in English. Options: `session` (null for signed out), `preferences`, `services`, `route`. */
export const renderApp = async ({ route, ...options } = {}) => {
  const app = await launchApp(undefined, options);
  if (route) await act(async () => navigationRef.navigate(route.name, route.params));
  return app;
};

/** Renders one screen with the app's providers and overlays. Every other route is empty; see getCurrentRoute. */
export const renderScreen = (component, { params, ...options } = {}) =>
  launchApp(<SingleScreenNavigator component={component} params={params} />, options);

/** Runs a hook inside the app's providers. `result.current` is its latest return value. */
export const renderAppHook = async (useHook, options) => {
  const result = { current: undefined };
  const recordResult = (value) => Object.assign(result, { current: value });
  const HookScreen = () => {
    recordResult(useHook());
    return null;
  };
  return { result, ...(await renderScreen(HookScreen, options)) };
};

export const getCurrentRoute = () => navigationRef.getCurrentRoute();
