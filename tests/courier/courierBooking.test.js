import { screen } from "@testing-library/react-native";

import CourierBookingScreen from "../../app/screens/courier/CourierBookingScreen";
import { advanceTime, enterText, fakeApi, getCurrentRoute, pressButton, renderScreen } from "../support";
import { GAMBIR_STATION, GRAND_INDONESIA } from "../support/locations";

const STOPS = {
  pickup: GAMBIR_STATION,
  dropoff: GRAND_INDONESIA,
};
const CONFIRM_LABEL = "Book courier, Rp20.000";

const renderBooking = async (params) => {
  await renderScreen(CourierBookingScreen, { params: { ...STOPS, ...params } });
  await screen.findByRole("button", { name: CONFIRM_LABEL });
};

const enterRecipient = async (phone = "0813-1122-3344") => {
  await enterText("Recipient's name", "Dewi Lestari");
  await enterText("Recipient's phone", phone);
};

beforeEach(() => {
  fakeApi.on("createCourierQuote", {
    fare: 20_000,
    total: 20_000,
    expiresInSeconds: 300,
    polyline: "hbud@{lpjSv{Bvt@",
  });
  fakeApi.on("createOrder");
});

test("sends the signed-in user as the sender, and both numbers in E.164", async () => {
  await renderBooking();
  await enterRecipient();

  await pressButton(CONFIRM_LABEL);

  expect(fakeApi.getRequests("createOrder")[0].body.courier).toMatchObject({
    senderName: "Sari Wulandari",
    senderPhone: "+6281234500123",
    recipientName: "Dewi Lestari",
    recipientPhone: "+6281311223344",
  });
});

test("opens Tracking without asking to discard the form", async () => {
  await renderBooking();
  await enterRecipient();

  await pressButton(CONFIRM_LABEL);

  expect(getCurrentRoute().name).toBe("Tracking");
});

test("shows an invalid phone number beside its field and orders nothing", async () => {
  await renderBooking();
  await enterRecipient("12345");

  await pressButton(CONFIRM_LABEL);

  expect(screen.getByText(/Enter an Indonesian mobile number/)).toBeOnTheScreen();
  expect(fakeApi.getRequests("createOrder")).toEqual([]);
});

test("a weight above 20 kg shows the limits and disables Confirm", async () => {
  await renderBooking();

  await enterText("Weight", "21");

  expect(screen.getByText("Enter a weight from 1 to 20 kg, such as 2.5.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Book courier" })).toBeDisabled();
});

test("a new weight disables Confirm until it is quoted", async () => {
  await renderBooking();

  await enterText("Weight", "2,5");
  expect(screen.getByRole("button", { name: "Book courier" })).toBeDisabled();

  await advanceTime(1_000);
  expect(await screen.findByRole("button", { name: CONFIRM_LABEL })).toBeEnabled();
  expect(fakeApi.getRequests("createCourierQuote").at(-1).body.weightKg).toBe(2.5);
});

test("fills the form from an earlier order", async () => {
  await renderBooking({
    courier: { size: "L", weightKg: 7.5, recipientName: "Budi", recipientPhone: "+6281311223344" },
  });

  expect(screen.getByLabelText("Recipient's phone")).toHaveDisplayValue("0813-1122-3344");
  expect(fakeApi.getRequests("createCourierQuote")[0].body).toMatchObject({ size: "L", weightKg: 7.5 });
});

test("asks before Back discards typed text", async () => {
  await renderBooking();
  await enterRecipient();

  await pressButton("Back");
  await pressButton("Cancel");

  expect(screen.getByLabelText("Recipient's name")).toHaveDisplayValue("Dewi Lestari");
});
