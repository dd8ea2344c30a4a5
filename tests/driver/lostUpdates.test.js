import { act, fireEvent, screen } from "@testing-library/react-native";

import { apiError, fakeApi, fakeSocketServer, networkError, renderApp, setAppState } from "../support";
import { buildJob, ONLINE_FIELDS, stubDriver } from "./driverModels";

const renderJob = async () => {
  stubDriver({ ...ONLINE_FIELDS, activeJob: buildJob("accepted") });
  await renderApp();
  await screen.findByText("Finish your order before going offline.");
  await fakeSocketServer.waitForConnection();
  stubDriver(ONLINE_FIELDS);
};

const switchOnline = async () => {
  const onlineSwitch = await screen.findByLabelText("Online");
  await act(async () => fireEvent(onlineSwitch, "valueChange", true));
};

test.each([
  ["Order cancelled", buildJob("cancelled")],
  ["You earned Rp16.000", buildJob("completed")],
  ["Order reassigned", apiError(404, "not_found")],
  ["Your last order has ended", networkError()],
])("a job that ended in the background shows: %s", async (expectedText, orderResponse) => {
  await renderJob();
  fakeApi.on("getOrder", orderResponse);

  await setAppState("background");
  await setAppState("active");

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("the notice of a review gives way to its result", async () => {
  await renderJob();
  await fakeSocketServer.emit("order:status", buildJob("picked_up", { isUnderReview: true, job: { isActive: false } }));
  await screen.findByText("The Serba team took over");

  await fakeSocketServer.emit("order:status", buildJob("completed"));

  expect(await screen.findByText("You earned Rp16.000")).toBeOnTheScreen();
});

test("going online shows no error when only the response was lost", async () => {
  stubDriver();
  fakeApi.on("setAvailability", () => {
    stubDriver(ONLINE_FIELDS);
    return networkError();
  });
  await renderApp({ route: { name: "DriverMode" } });

  await switchOnline();

  await screen.findByText("Waiting for orders");
  expect(screen.queryByText(/We can't connect/)).toBeNull();
});
