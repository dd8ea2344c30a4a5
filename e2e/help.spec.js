import { expect, getButton, navigate, test } from "./support";
import { runAsOperator, runRecordAction } from "./support/operator";
import { advanceOrder, createDriver, placeRide } from "./support/orders";

test("a reported order gets an answer and a refund", async ({ page, browser, t, createUser, openApp }) => {
  const user = await createUser({ balance: 50_000 });
  const order = await placeRide(user);
  await advanceOrder(order, await createDriver(), "completed");
  await openApp(user, { route: "OrderDetail", params: { orderId: order.id } });

  await getButton(page, t("help.report.title")).click();
  await page.getByText(t("help.reasons.wrong_charge")).click();
  await page.getByLabel(t("help.report.text")).fill("The driver also asked for Rp5.000 in cash.");
  await getButton(page, t("help.report.send")).click();
  await expect(page.getByText(t("help.waiting"))).toBeVisible();

  const [ticket] = (await user.api.get("/support/tickets")).items;
  const fields = { Reply: "Sorry about that. We have refunded it.", Refund: "5.000" };
  await runAsOperator(browser, async (operatorPage) => {
    await runRecordAction(operatorPage, `tickets/details/${ticket.id}`, "Reply with a refund", fields);
  });

  await expect(page.getByText(fields.Reply)).toBeVisible();
  await expect(page.getByText("Rp5.000 refunded to your balance")).toBeVisible();
  expect(await user.api.get("/wallet")).toMatchObject({ balance: 35_000 });
  await navigate(page, "Help");
  await expect(page.getByText(t("help.statuses.answered"), { exact: true })).toBeVisible();
});
