import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import HelpTicketScreen from "../../app/screens/help/HelpTicketScreen";
import ReportProblemScreen from "../../app/screens/help/ReportProblemScreen";
import {
  buildApiError,
  enterText,
  fakeApi,
  getCurrentRoute,
  pressButton,
  renderScreen,
  setOffline,
  TEST_USER,
} from "../support";
import { ORDER_ID } from "../support/buildOrder";

const TICKET_ID = "7d1e4b20-3c5a-4e8f-9b61-0a2c4e6f8d30";

const renderReport = async (params) => {
  await renderScreen(ReportProblemScreen, { params });
  await screen.findByText("Wrong amount");
};

const sendReport = async () => {
  fireEvent.press(screen.getByText("Wrong amount"));
  await enterText("Tell us what happened", " I paid twice ");
  await pressButton("Send report");
};

beforeEach(() => fakeApi.on("getSupportSubject", { source: "ride", reasons: ["wrong_charge", "other"] }));

test("sends the report and opens its ticket", async () => {
  fakeApi.on("createTicket", { id: TICKET_ID });
  await renderReport({ orderId: ORDER_ID });

  await sendReport();

  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: "HelpTicket", params: { ticketId: TICKET_ID } }));
  expect(fakeApi.getRequests("createTicket")[0].body).toEqual({
    subjectId: ORDER_ID,
    reason: "wrong_charge",
    text: "I paid twice",
  });
});

test("reports the account when there is no order or transaction", async () => {
  fakeApi.on("createTicket", { id: TICKET_ID });
  await renderReport();

  await sendReport();

  await waitFor(() => expect(fakeApi.getRequests("createTicket")[0].body.subjectId).toBe(TEST_USER.id));
});

test("asks for a reason and a description before sending", async () => {
  await renderReport({ orderId: ORDER_ID });

  await pressButton("Send report");

  expect(screen.getByText("Choose one.")).toBeOnTheScreen();
  expect(screen.getByText("Add a few words so that we can help.")).toBeOnTheScreen();
  expect(fakeApi.getRequests("createTicket")).toEqual([]);
});

test("keeps the text when the report is refused", async () => {
  fakeApi.on("createTicket", buildApiError(429, "rate_limited", { retryAfterSeconds: 600 }));
  await renderReport({ orderId: ORDER_ID });

  await sendReport();

  expect(await screen.findByText(/10 min/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Tell us what happened")).toHaveDisplayValue(/I paid twice/);
});

test("cannot be sent offline", async () => {
  await renderReport({ orderId: ORDER_ID });

  await setOffline(true);

  expect(screen.getByRole("button", { name: "Send report" })).toBeDisabled();
});

test("opening a ticket marks its reply as read", async () => {
  fakeApi.on("getTicket", { id: TICKET_ID, hasUnreadReply: true });

  await renderScreen(HelpTicketScreen, { params: { ticketId: TICKET_ID } });

  await waitFor(() => expect(fakeApi.getRequests("markTicketRead")).toHaveLength(1));
});
