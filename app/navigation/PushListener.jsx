import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { usePushRegistration } from "../hooks/notifications/usePushRegistration";
import { useServices } from "../hooks/useServices";
import { navigateToDrawer, navigationRef } from "./navigationRef";
import { drawerRoutes, stackRoutes } from "./routes";

const hasRoute = (routes, screen) => routes.some((route) => route.name === screen);

const openScreen = (screen, params) => {
  if (hasRoute(drawerRoutes, screen)) navigateToDrawer(screen, params);
  if (hasRoute(stackRoutes, screen)) navigationRef.navigate(screen, params);
};

/** Registers the device for push, and opens the screen of a tapped notification. */
const PushListener = () => {
  const { push } = useServices();
  const queryClient = useQueryClient();
  usePushRegistration();

  useEffect(
    () =>
      push.onMessage(({ screen, params, isOpened }) => {
        queryClient.invalidateQueries();
        // On a cold start the message arrives in the commit that mounts the navigator.
        if (isOpened) queueMicrotask(() => openScreen(screen, params));
      }),
    [push, queryClient],
  );

  return null;
};

export default PushListener;
