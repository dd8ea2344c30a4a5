import { expect, failRequests, getButton, holdRequests, navigate, setOffline, test } from "../support";
import { runAsOperator, runRecordAction } from "../support/operator";
import { advanceOrder, createDriver, placeRide } from "../support/orders";

const COMPLAINT = "Pengemudi minta tambahan Rp5.000 tunai, padahal sudah bayar pakai saldo.";
const REPLY = { Reply: "Maaf atas kejadiannya. Kelebihannya sudah kami kembalikan.", Refund: "5000" };

test("report and answer", async ({ page, browser, t, createUser, openApp, capture, isExtreme }) => {
  const user = await createUser({ balance: 50_000 });
  const order = await placeRide(user);
  await advanceOrder(order, await createDriver(), "completed");
  await openApp(user, { route: "Help" });
  await expect(page.getByText(t("help.empty"))).toBeVisible();
  await capture("01-empty");

  await navigate(page, "ReportProblem", { orderId: order.id });
  await getButton(page, t("help.report.send")).click();
  await capture("02-report-incomplete");
  await page.getByText(t("help.reasons.wrong_charge")).click();
  await page.getByLabel(t("help.report.text")).fill(isExtreme ? `${COMPLAINT} ${"x".repeat(80)}` : COMPLAINT);
  await capture("03-report");
  await getButton(page, t("help.report.send")).click();
  await expect(page.getByText(t("help.waiting"))).toBeVisible();
  await capture("04-waiting");

  const [ticket] = (await user.api.get("/support/tickets")).items;
  await runAsOperator(browser, async (operatorPage) => {
    await runRecordAction(operatorPage, `tickets/details/${ticket.id}`, "Reply with a refund", REPLY);
    await capture("05-operator", operatorPage);
  });
  await expect(page.getByText(REPLY.Reply)).toBeVisible();
  await capture("06-answered");

  await user.api.post("/support/tickets", { subjectId: user.id, reason: "app_problem", text: "Peta lambat" });
  await getButton(page, t("common.back")).click();
  await page.reload();
  await navigate(page, "Help");
  await page.getByText(t("help.statuses.answered"), { exact: true }).scrollIntoViewIfNeeded();
  await capture("07-list");

  await page.getByText(t("help.reasons.wrong_charge")).click();
  await page.getByLabel(t("help.reply")).fill("Terima kasih");
  await capture("08-reply");
  await failRequests(page, /\/messages$/);
  await holdRequests(page, /^\/idempotency-keys\//);
  await getButton(page, t("help.send")).click();
  await expect(page.getByText(t("help.checking"))).toBeVisible();
  await capture("09-checking");
  await setOffline(page);
  await capture("10-offline");
});

test("loading and failed", async ({ page, t, createUser, openApp, capture }) => {
  await holdRequests(page, "/support/tickets");
  await failRequests(page, /^\/support\/subjects\//);
  await openApp(await createUser(), { route: "Help" });
  await expect(page.getByText(t("help.reports"))).toBeVisible();
  await capture("11-loading");

  await getButton(page, t("help.topics.account")).click();
  await expect(getButton(page, t("common.retry"))).toBeVisible();
  await capture("12-failed");
});
