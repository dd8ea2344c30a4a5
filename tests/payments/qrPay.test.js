import { act, fireEvent, screen } from "@testing-library/react-native";

import QrPayScreen from "../../app/screens/payments/QrPayScreen";
import { buildApiError, enterText, fakeApi, pressButton, renderScreen, setOffline } from "../support";
import { createFakeCamera } from "../support/fakeSecurityServices";

const STATIC_INQUIRY = {
  payeeType: "merchant",
  merchantName: "Warung Bu Tini",
  isPayable: true,
  isAmountFixed: false,
  isTipRequested: false,
  amount: null,
  tip: 0,
  fee: 0,
  total: null,
};

const renderScanner = (cameraOptions) =>
  renderScreen(QrPayScreen, { services: { camera: createFakeCamera(cameraOptions) } });

const scanCode = async (payload = "payload") => {
  const scanner = await screen.findByTestId("qrScanner");
  await act(async () => fireEvent(scanner, "scan", payload));
};

test.each([
  [buildApiError(422, "qr_damaged"), /damaged/],
  [buildApiError(422, "qr_not_recognized"), /isn't a payment code/],
  [buildApiError(409, "qr_currency_unsupported"), /foreign currency/],
  [buildApiError(409, "qr_already_paid"), /already been paid/],
  [{ ...STATIC_INQUIRY, isPayable: false }, "Warung Bu Tini doesn't accept Serba yet."],
])("an unusable code has its own message (%#)", async (response, message) => {
  fakeApi.on("createQrInquiry", response);
  await renderScanner();

  await scanCode();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test("a code that stays in view is sent once", async () => {
  fakeApi.on("createQrInquiry", buildApiError(422, "qr_damaged"));
  await renderScanner();
  await scanCode();
  await screen.findByText(/damaged/);

  await scanCode();

  expect(fakeApi.getRequests("createQrInquiry")).toHaveLength(1);
});

test("offline, a code is not sent", async () => {
  await renderScanner();
  await setOffline(true);

  await scanCode();

  expect(fakeApi.getRequests("createQrInquiry")).toEqual([]);
});

test("the review shows the server's fee for the entered amount", async () => {
  fakeApi.on("createQrInquiry", ({ body: { amount } }) => ({
    ...STATIC_INQUIRY,
    ...(amount && { amount, fee: 350, total: 50_350 }),
  }));
  await renderScanner();
  await scanCode();

  await enterText("Amount", "50.000");
  await pressButton("Continue");

  expect(await screen.findByRole("button", { name: "Pay, Rp50.350" })).toBeOnTheScreen();
});

test("with the camera denied, a gallery image can be paid", async () => {
  fakeApi.on("createQrInquiry", { ...STATIC_INQUIRY, isAmountFixed: true, amount: 39_000, total: 39_000 });
  await renderScanner({ permission: "denied", galleryPayload: "payload" });
  await screen.findByRole("button", { name: "Open settings" });

  await pressButton("Gallery");

  expect(await screen.findByRole("button", { name: "Pay, Rp39.000" })).toBeOnTheScreen();
});

test("an image without a code says so", async () => {
  await renderScanner();

  await pressButton("Gallery");

  expect(await screen.findByText(/no QR code in that picture/)).toBeOnTheScreen();
});
