import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { renderJob } from "../driver/renderDriver";
import { buildApiError, enterText, fakeApi, pressButton } from "../support";
import { buildOrder, PARCEL_FIELDS } from "../support/buildOrder";
import { renderTracking } from "../tracking/renderTracking";

const renderCodedJob = (status, attemptsLeft, fields) =>
  renderJob(status, { handover: { code: null, isDue: true, attemptsLeft }, ...fields });

test("the passenger's code is read out digit by digit", async () => {
  await renderTracking(buildOrder("accepted", { handover: { code: "0472", isDue: false, attemptsLeft: 5 } }));

  expect(screen.getByLabelText(/^Ride code: 0 4 7 2/)).toBeOnTheScreen();
});

test("a locked code stops the driver", async () => {
  await renderCodedJob("arrived_pickup", 0);

  expect(screen.getByText(/The code was wrong 5 times/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Start trip" })).toBeDisabled();
});

test("a delivery far from the stop sends the code again with the reason", async () => {
  fakeApi.on("setJobStatus", buildApiError(409, "too_far_from_stop", { distanceMeters: 900, maxDistanceMeters: 500 }));
  await renderCodedJob("picked_up", 5, PARCEL_FIELDS);

  await pressButton("Parcel delivered");
  await enterText("Delivery code", "0472");
  await pressButton("Continue");
  fireEvent.press((await screen.findAllByRole("radio"))[0]);
  await pressButton("Continue anyway");

  await waitFor(() => expect(fakeApi.getRequests("setJobStatus")).toHaveLength(2));
  expect(fakeApi.getRequests("setJobStatus")[1].body).toEqual({
    status: "delivered",
    handoverCode: "0472",
    overrideReason: expect.any(String),
  });
});
