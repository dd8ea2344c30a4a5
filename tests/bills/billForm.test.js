import { screen } from "@testing-library/react-native";

import BillFormScreen from "../../app/screens/bills/BillFormScreen";
import {
  buildApiError,
  enterPin,
  enterText,
  fakeApi,
  getCurrentRoute,
  pressButton,
  renderScreen,
  setOffline,
  TEST_PIN,
} from "../support";
import { buildPayment, GAS_PROVIDER, PROVIDERS } from "./billModels";

const INQUIRY_ID = "0b9d2c1e-51a7-4f0a-8a57-3a1d6d2b7c44";
const GAS_ACCOUNT = { provider: GAS_PROVIDER, customerNumber: "0110014601", secondaryId: null };
const PRODUCT = { code: "xl_25", providerCode: "xl", name: "Rp25.000", amount: 25_000, adminFee: 1_000, price: 26_000 };

const renderForm = (category, account) => renderScreen(BillFormScreen, { params: { category, account } });

const checkGasBill = async (customerNumber = "0110 0146-01") => {
  await renderForm("gas");
  await enterText("Customer ID", customerNumber);
  await pressButton("Check bill");
};

const payGasBill = async () => {
  await checkGasBill();
  await pressButton("Pay, Rp90.500");
  await enterPin(TEST_PIN);
};

beforeEach(() => {
  fakeApi.on("getWallet", { balance: 100_000 });
  fakeApi.on("listBillProviders", { items: PROVIDERS });
  fakeApi.on("listBillProducts", { items: [PRODUCT] });
  fakeApi.on("createBillInquiry", {
    ...GAS_ACCOUNT,
    id: INQUIRY_ID,
    details: { customerName: "SITI R*****", periods: ["2027-01"] },
    amount: 88_000,
    adminFee: 2_500,
    total: 90_500,
  });
});

test("a short number is refused without a request", async () => {
  await checkGasBill("0110");

  expect(screen.getByText("Enter 8 to 12 digits.")).toBeOnTheScreen();
  expect(fakeApi.getRequests("createBillInquiry")).toHaveLength(0);
});

test("the inquiry shows the name, period, amount and admin fee", async () => {
  await checkGasBill();

  for (const text of ["SITI R*****", "Jan 2027", "Rp88.000", "Rp2.500"]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test.each([
  [409, "customer_number_unknown", /isn't registered/],
  [409, "bill_already_paid", /already paid/],
  [503, "biller_unavailable", /provider is unavailable/],
])("the refusal %d %s has its own message", async (status, code, expectedMessage) => {
  fakeApi.on("createBillInquiry", buildApiError(status, code));

  await checkGasBill();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("paying an inquiry opens the receipt", async () => {
  fakeApi.on("createBillPayment", buildPayment());

  await payGasBill();

  expect(fakeApi.getRequests("createBillPayment")[0].body).toMatchObject({ inquiryId: INQUIRY_ID, pin: TEST_PIN });
  expect(getCurrentRoute().name).toBe("BillReceipt");
});

test("an expired inquiry returns to the filled form", async () => {
  fakeApi.on("createBillPayment", buildApiError(409, "bill_inquiry_expired"));

  await payGasBill();

  expect(await screen.findByText(/have expired/)).toBeOnTheScreen();
  expect(screen.queryByText("Payment details")).toBeNull();
  expect(screen.getByLabelText("Customer ID")).toHaveDisplayValue("0110 0146-01");
});

test("a low balance offers a top-up of the missing amount", async () => {
  fakeApi.on("getWallet", { balance: 50_000 });
  await checkGasBill();

  await pressButton("Top up");

  expect(getCurrentRoute()).toMatchObject({ name: "TopUp", params: { amount: 40_500 } });
});

test("a saved postpaid bill is checked without a tap", async () => {
  await renderForm("gas", GAS_ACCOUNT);

  expect(await screen.findByRole("button", { name: "Pay, Rp90.500" })).toBeEnabled();
});

test("paying is disabled while offline", async () => {
  await checkGasBill();

  await setOffline(true);

  expect(await screen.findByRole("button", { name: "Pay, Rp90.500" })).toBeDisabled();
});

test("the number's prefix selects the operator's products", async () => {
  await renderForm("mobile_credit");

  await enterText("Mobile number", "+62 817");

  expect(await screen.findByRole("button", { name: "Rp25.000, Pay Rp26.000" })).toBeOnTheScreen();
  expect(screen.getByText("XL")).toBeOnTheScreen();
});

test("an unknown prefix is explained", async () => {
  await renderForm("mobile_credit");

  await enterText("Mobile number", "0211");

  expect(screen.getByText(/don't know this number's operator/)).toBeOnTheScreen();
});
