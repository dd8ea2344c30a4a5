import { screen } from "@testing-library/react-native";

import DriverRegistrationScreen from "../../app/screens/driver/DriverRegistrationScreen";
import { buildApiError, enterText, fakeApi, pressButton, renderScreen } from "../support";
import { buildDriver, MOTORCYCLE, stubDriver } from "./driverModels";

const PHOTO = { uri: "file:///licence.jpg", name: "licence.jpg", type: "image/jpeg" };
const PICKED_PHOTO = { status: "picked", image: { uri: PHOTO.uri, file: PHOTO } };

const renderRegistration = ({ vehicles = [], pickerResult = PICKED_PHOTO } = {}) => {
  stubDriver({ vehicles });
  return renderScreen(DriverRegistrationScreen, { services: { imagePicker: { pickImage: async () => pickerResult } } });
};

const submitForm = async () => {
  await enterText("Make and model", "Honda Vario");
  await enterText("Plate number", "b3821kqz");
  await pressButton("Camera");
  await pressButton("Send registration");
};

test("a sent registration waits for approval", async () => {
  fakeApi.on("registerVehicle", buildDriver({ vehicles: [{ ...MOTORCYCLE, approval: "pending" }] }));
  await renderRegistration();

  await submitForm();

  expect(await screen.findByText("Registration sent")).toBeOnTheScreen();
});

test("an empty form names each missing field and sends nothing", async () => {
  await renderRegistration();

  await pressButton("Send registration");

  expect(screen.getAllByRole("alert")).toHaveLength(3);
  expect(fakeApi.getRequests("registerVehicle")).toEqual([]);
});

test("a refused photo keeps the typed values", async () => {
  fakeApi.on("registerVehicle", buildApiError(422, "invalid_image"));
  await renderRegistration();

  await submitForm();

  expect(await screen.findByText(/We can't read this photo/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Make and model")).toHaveDisplayValue("Honda Vario");
});

test("a denied camera says why it is needed", async () => {
  await renderRegistration({ pickerResult: { status: "denied" } });

  await pressButton("Camera");

  expect(screen.getByText(/We need the camera to photograph your licence/)).toBeOnTheScreen();
});

test("a rejected registration opens with its reason and values", async () => {
  await renderRegistration({ vehicles: [{ ...MOTORCYCLE, approval: "rejected", rejectionReason: "Blurred photo" }] });

  expect(await screen.findByText("Reason: Blurred photo")).toBeOnTheScreen();
  expect(screen.getByLabelText("Plate number")).toHaveDisplayValue("B 3821 KQZ");
});
