import { navigateToDrawer, navigationRef } from "../app/navigation/navigationRef";
import { drawerRoutes } from "../app/navigation/routes";

const open = (name, params) =>
  drawerRoutes.some((route) => route.name === name)
    ? navigateToDrawer(name, params)
    : navigationRef.navigate(name, params);

/** Lets the Playwright fixtures open a route directly and read the current one. */
export const exposeNavigation = (testSettings) => {
  testSettings.navigation = {
    isReady: () => navigationRef.isReady(),
    getRouteName: () => navigationRef.getCurrentRoute().name,
    open,
  };
};
