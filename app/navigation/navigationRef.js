import { createNavigationContainerRef, StackActions } from "@react-navigation/native";

export const DRAWER_ROUTE_NAME = "Main";

/** For code outside a screen, such as an overlay or a notification handler. */
export const navigationRef = createNavigationContainerRef();

/** Returns the route on top, or undefined before the navigator has mounted. */
export const findCurrentRoute = () => (navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined);

/** Closes every pushed screen and shows the drawer page `name`. */
export const navigateToDrawer = (name, params) =>
  navigationRef.dispatch(StackActions.popTo(DRAWER_ROUTE_NAME, { screen: name, params }));
