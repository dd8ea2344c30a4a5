import { screen, waitFor } from "@testing-library/react-native";

import { EmptyScreen, renderApp, renderScreen } from "../support";
import { buildJob, ONLINE_FIELDS, stubDriver } from "./driverModels";

/** Renders a screen other than Driver mode, and resolves to the services once location reporting has started. */
export const renderOnlineDriver = async () => {
  stubDriver(ONLINE_FIELDS);
  const { services } = await renderScreen(EmptyScreen);
  await waitFor(() => expect(services.backgroundLocation.isRunning).toBe(true));
  return services;
};

/** Renders the app with an active job at `status`, and resolves to the services. */
export const renderJob = async (status, fields) => {
  stubDriver({ ...ONLINE_FIELDS, activeJob: buildJob(status, fields) });
  const { services } = await renderApp();
  await screen.findByText("Finish your order before going offline.");
  return services;
};
