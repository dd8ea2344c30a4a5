import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import AccountScreen from "../../app/screens/account/AccountScreen";
import {
  buildApiError,
  buildNetworkError,
  enterText,
  fakeApi,
  getCurrentRoute,
  pressButton,
  renderApp,
  renderScreen,
  TEST_USER,
} from "../support";
import { createFakeServices } from "../support/createFakeServices";

describe("profile", () => {
  const editName = async (name) => {
    await renderApp({ route: { name: "Account" } });
    await pressButton(/Edit profile/);
    await enterText("Full name", name);
  };

  test("a saved name shows on Account", async () => {
    fakeApi.on("updateProfile", { ...TEST_USER, name: "Dewi Lestari" });
    await editName("Dewi Lestari");

    await pressButton("Save");

    await waitFor(() => expect(getCurrentRoute().name).toBe("Account"));
    expect(screen.getByRole("button", { name: "Edit profile, Dewi Lestari" })).toBeOnTheScreen();
  });

  test("a failed save keeps the typed name", async () => {
    fakeApi.on("updateProfile", buildNetworkError());
    await editName("Dewi Lestari");

    await pressButton("Save");

    expect(await screen.findByRole("alert")).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Dewi Lestari")).toBeOnTheScreen();
  });

  test("leaving with an unsaved change asks first", async () => {
    await editName("Dewi Lestari");

    await pressButton("Back");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });
});

test("denied notifications lead to the system settings", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  const denyPermission = async () => "denied";
  const push = { ...createFakeServices().push, getPermission: denyPermission, requestPermission: denyPermission };
  await renderScreen(AccountScreen, { services: { push } });

  await pressButton(/Off\. Open settings/);

  expect(openSettings).toHaveBeenCalled();
});

describe("export", () => {
  test("shares the server's document as a JSON file", async () => {
    const data = { exportedAt: "2027-01-15T05:00:00Z", profile: { name: "Sari" } };
    fakeApi.on("exportData", data);
    const { services } = await renderScreen(AccountScreen);

    await pressButton(/Export my data/);

    await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
    const [{ fileName, content }] = services.sharing.shareFile.mock.lastCall;
    expect([fileName, JSON.parse(content)]).toEqual(["serba-data-2027-01-15.json", data]);
  });

  test("a refusal is shown and nothing is shared", async () => {
    fakeApi.on("exportData", buildApiError(429, "rate_limited", { retryAfterSeconds: 600 }));
    const { services } = await renderScreen(AccountScreen);

    await pressButton(/Export my data/);

    expect(await screen.findByText("Couldn't export your data")).toBeOnTheScreen();
    expect(services.sharing.shareFile).not.toHaveBeenCalled();
  });
});
