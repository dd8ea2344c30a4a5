import { act, screen, waitFor } from "@testing-library/react-native";

import { useDriver } from "../../app/hooks/driver/useDriver";
import { useConfirmSignOut } from "../../app/hooks/useConfirmSignOut";
import { fakeApi, pressButton, renderAppHook } from "../support";
import { buildDriver, buildJob, ONLINE_FIELDS, stubDriver } from "./driverModels";

const startSignOut = async (driverFields) => {
  stubDriver(driverFields);
  const { result } = await renderAppHook(() => ({ driver: useDriver().data, confirmSignOut: useConfirmSignOut() }));
  await waitFor(() => expect(result.current.driver).toBeDefined());
  await act(async () => {
    result.current.confirmSignOut();
  });
};

test("an online driver goes offline when signing out", async () => {
  fakeApi.on("setAvailability", buildDriver());
  await startSignOut(ONLINE_FIELDS);

  await pressButton("Sign out");

  expect(fakeApi.getRequests("setAvailability")).toMatchObject([{ body: { online: false } }]);
});

test("an online driver sees that signing out has started", async () => {
  await startSignOut(ONLINE_FIELDS);

  await pressButton("Sign out");

  expect(await screen.findByText("Signing out…")).toBeOnTheScreen();
});

test("a driver cannot sign out during a job", async () => {
  await startSignOut({ ...ONLINE_FIELDS, activeJob: buildJob("accepted") });

  expect(await screen.findByText("Finish your order before signing out")).toBeOnTheScreen();
});
