import { screen } from "@testing-library/react-native";

import {
  buildApiError,
  buildNetworkError,
  fakeApi,
  fakeSocketServer,
  renderApp,
  setAppState,
  setSwitch,
} from "../support";
import { buildJob, ONLINE_FIELDS, stubDriver } from "./driverModels";
import { renderJob } from "./renderDriver";

/** The server no longer lists the job, which the app still shows. */
const renderEndingJob = async () => {
  await renderJob("accepted");
  await fakeSocketServer.waitForConnection();
  stubDriver(ONLINE_FIELDS);
};

test.each([
  ["Order cancelled", buildJob("cancelled")],
  ["You earned Rp16.000", buildJob("completed")],
  ["Order reassigned", buildApiError(404, "not_found")],
  ["Your last order has ended", buildNetworkError()],
])("a job that ended in the background shows: %s", async (expectedText, orderResponse) => {
  await renderEndingJob();
  fakeApi.on("getOrder", orderResponse);

  await setAppState("background");
  await setAppState("active");

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("the result of a review replaces its notice", async () => {
  await renderEndingJob();
  await fakeSocketServer.emit("order:status", buildJob("picked_up", { isUnderReview: true, job: { isActive: false } }));
  await screen.findByText("The Serba team took over");

  await fakeSocketServer.emit("order:status", buildJob("completed"));

  expect(await screen.findByText("You earned Rp16.000")).toBeOnTheScreen();
});

test("going online shows no error when only the response was lost", async () => {
  stubDriver();
  fakeApi.on("setAvailability", () => {
    stubDriver(ONLINE_FIELDS);
    return buildNetworkError();
  });
  await renderApp({ route: { name: "DriverMode" } });

  await setSwitch("Online", true);

  await screen.findByText("Waiting for orders");
  expect(screen.queryByText(/We can't connect/)).toBeNull();
});
