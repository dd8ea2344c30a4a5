import { screen } from "@testing-library/react-native";

import { advanceTime, fakeApi, renderApp } from "../support";

test("Home shows its services and the cached balance while every request is pending", async () => {
  fakeApi.on("getWallet", { balance: 248_500 });
  const { restartApp } = await renderApp();
  await screen.findByText("Rp248.500");
  await advanceTime(3_000);
  fakeApi.reset();
  fakeApi.on("getProfile", () => new Promise(() => {}));

  await restartApp();

  expect(await screen.findByText("Rp248.500")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Ride" })).toBeOnTheScreen();
});
