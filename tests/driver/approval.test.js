import { screen } from "@testing-library/react-native";

import DriverRegistrationScreen from "../../app/screens/driver/DriverRegistrationScreen";
import { fakeSocketServer, renderScreen } from "../support";
import { MOTORCYCLE, stubDriver } from "./driverModels";

test("a driver who waits on the registration screen sees the approval", async () => {
  stubDriver({ vehicles: [{ ...MOTORCYCLE, approval: "pending" }] });
  await renderScreen(DriverRegistrationScreen, { params: { vehicle: "motorcycle" } });
  await screen.findByText("Registration sent");
  await fakeSocketServer.waitForConnection();
  stubDriver({ vehicles: [MOTORCYCLE] });

  await fakeSocketServer.emit("driver:update", {});

  expect(await screen.findByText("Registration approved")).toBeOnTheScreen();
});
