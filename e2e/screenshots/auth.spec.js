import {
  createPhoneNumber,
  enterPin,
  expect,
  getSmsCode,
  holdRequests,
  LONG_NAME,
  pressButton,
  setOffline,
  test,
  TEST_PIN,
} from "../support";

const captureAfterText = async (page, capture, text, name) => {
  await expect(page.getByText(text).first()).toBeVisible();
  await capture(name);
};

const requestCode = async (page, t) => {
  const phone = createPhoneNumber();
  await pressButton(page, t("auth.welcome.skip"), { exact: true });
  await page.getByLabel(t("auth.phone.label")).fill(phone.slice(3));
  await pressButton(page, t("auth.phone.submit"), { exact: true });
  await expect(page.getByLabel(t("auth.code.label"))).toBeVisible();
  return getSmsCode(phone);
};

test("welcome", async ({ page, t, openApp, capture }) => {
  await openApp();
  for (const name of ["rides", "deliveries", "wallet"]) {
    await expect(page.getByRole("heading", { name: t(`auth.welcome.${name}.title`) })).toBeInViewport({ ratio: 1 });
    await capture(`welcome-${name}`);
    await pressButton(page, t(name === "wallet" ? "auth.welcome.start" : "common.continue"), { exact: true });
  }
});

test("phone entry", async ({ page, t, openApp, capture }) => {
  await openApp();
  await pressButton(page, t("auth.welcome.skip"), { exact: true });
  await captureAfterText(page, capture, t("auth.phone.title"), "phone");

  await page.getByLabel(t("auth.phone.label")).fill("812");
  await pressButton(page, t("auth.phone.submit"), { exact: true });
  await captureAfterText(page, capture, t("errors.invalid_phone_number"), "phone-invalid");

  await page.getByLabel(t("auth.phone.label")).fill("0895 3450 01234");
  await setOffline(page);
  await captureAfterText(page, capture, t("common.offline"), "phone-offline");

  await setOffline(page, false);
  await holdRequests(page, "/auth/code");
  await pressButton(page, t("auth.phone.submit"), { exact: true });
  await capture("phone-submitting");

  await pressButton(page, t("auth.privacy.title"), { exact: true });
  await captureAfterText(page, capture, t("auth.privacy.message"), "privacy");
});

test("code entry", async ({ page, t, api, openApp, capture }) => {
  await page.clock.install();
  await openApp();
  const code = await requestCode(page, t);
  const codeField = page.getByLabel(t("auth.code.label"));
  await codeField.fill("482");
  await capture("code");

  await codeField.fill(code === "000000" ? "111111" : "000000");
  await captureAfterText(page, capture, t("errors.wrong_code", { attemptsLeft: 4 }), "code-wrong");

  await api.post("/dev/clock", { advanceSeconds: 301 });
  await page.clock.fastForward(301_000);
  await codeField.fill(code);
  await captureAfterText(page, capture, t("errors.code_expired"), "code-expired");
});

test("profile setup", async ({ page, t, openApp, capture, isExtreme }) => {
  await openApp();
  await page.getByLabel(t("auth.code.label")).fill(await requestCode(page, t));
  await captureAfterText(page, capture, t("auth.profile.title"), "profile");

  await page.getByLabel(t("auth.profile.name")).fill(isExtreme ? LONG_NAME : "Sari Wulandari");
  await page.getByLabel(t("auth.profile.email")).fill("sari@contoh");
  await pressButton(page, t("common.continue"), { exact: true });
  await captureAfterText(page, capture, t("auth.profile.emailInvalid"), "profile-invalid");

  await page.getByLabel(t("auth.profile.email")).fill("");
  await pressButton(page, t("common.continue"), { exact: true });
  await enterPin(page, TEST_PIN.slice(0, 3));
  await capture("pin");

  await enterPin(page, TEST_PIN.slice(3));
  await captureAfterText(page, capture, t("auth.pin.confirmMessage"), "pin-confirm");

  await enterPin(page, "999999");
  await captureAfterText(page, capture, t("auth.pin.mismatch"), "pin-mismatch");

  await enterPin(page, TEST_PIN);
  await enterPin(page, TEST_PIN);
  await captureAfterText(page, capture, t("security.offer.title"), "biometrics-offer");
});
