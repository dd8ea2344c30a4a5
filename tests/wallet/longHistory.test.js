import { screen } from "@testing-library/react-native";

import WalletScreen from "../../app/screens/wallet/WalletScreen";
import { advanceTime, buildModel, fakeApi, renderScreen } from "../support";

test("a history of 1,000 rows mounts only the first ones", async () => {
  const transaction = buildModel("TransactionResponse", { type: "payment", source: "food", title: "Dapur Bu Sari" });
  const items = Array.from({ length: 1_000 }, (_, index) => ({
    ...transaction,
    id: `00000000-0000-4000-8000-${String(index).padStart(12, "0")}`,
  }));
  fakeApi.on("listTransactions", { items });

  await renderScreen(WalletScreen);
  await screen.findAllByText("Dapur Bu Sari");
  await advanceTime(1_000);

  expect(screen.getAllByText("Dapur Bu Sari").length).toBeLessThan(50);
});
