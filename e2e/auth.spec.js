import { createPhoneNumber, enterPin, expect, getSmsCode, test, TEST_PIN } from "./support";

const requestCode = async (page, t, phone) => {
  await page.getByLabel(t("auth.phone.label")).fill(phone.replace("+62", "0"));
  await page.getByRole("button", { name: t("auth.phone.submit") }).click();
  await expect(page.getByLabel(t("auth.code.label"))).toBeVisible();
};

const signIn = async (page, t, phone) => {
  await requestCode(page, t, phone);
  await page.getByLabel(t("auth.code.label")).fill(await getSmsCode(phone));
};

const skipWelcome = (page, t) => page.getByRole("button", { name: t("auth.welcome.skip") }).click();

const signOut = async (page, t) => {
  await page.getByRole("button", { name: t("common.openMenu") }).click();
  await page.getByRole("button", { name: t("common.signOut") }).click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: t("common.signOut") })
    .click();
};

test("acceptance 1: New user sign-in", async ({ page, t, openApp, createUser }) => {
  const phone = createPhoneNumber();
  await openApp();
  await skipWelcome(page, t);

  await signIn(page, t, phone);
  await page.getByLabel(t("auth.profile.name")).fill("Sari Wulandari");
  await page.getByRole("button", { name: t("common.continue") }).click();
  await enterPin(page, TEST_PIN);
  await enterPin(page, TEST_PIN);
  await page.getByRole("button", { name: t("security.offer.accept") }).click();

  await expect(page.getByText("Rp0", { exact: true })).toBeVisible();
  const user = await createUser({ phone });
  expect(user).toMatchObject({ name: "Sari Wulandari", hasPin: true });
  expect((await user.api.get("/orders")).items).toEqual([]);
});

test("a returning user goes from the code to Home", async ({ page, t, openApp, createUser }) => {
  const user = await createUser({ balance: 75_000 });
  await openApp();
  await skipWelcome(page, t);

  await signIn(page, t, user.phone);

  await expect(page.getByText("Rp75.000")).toBeVisible();
});

test("a restart during profile setup returns to profile setup", async ({ page, t, openApp }) => {
  await openApp();
  await skipWelcome(page, t);
  await signIn(page, t, createPhoneNumber());
  await expect(page.getByLabel(t("auth.profile.name"))).toBeVisible();

  await page.reload();

  await expect(page.getByLabel(t("auth.profile.name"))).toBeVisible();
});

test("signing out revokes the session", async ({ page, t, openApp, createUser }) => {
  const user = await createUser();
  await openApp(user);

  await signOut(page, t);

  await expect(page.getByLabel(t("auth.phone.label"))).toBeVisible();
  await expect.poll(async () => (await user.api.send("GET", "/me")).status).toBe(401);
});

test("a session revoked elsewhere signs the app out", async ({ page, t, openApp, createUser }) => {
  const user = await createUser();
  await openApp(user);
  await expect(page.getByText("Rp0", { exact: true })).toBeVisible();

  await user.api.post("/auth/logout");

  await expect(page.getByLabel(t("auth.phone.label"))).toBeVisible();
});
