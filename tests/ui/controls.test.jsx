import { screen } from "@testing-library/react-native";

import { Button, CodeBoxes, ErrorBoundary, Stepper } from "../../app/components/ui";
import { enterText, pressButton, renderScreen } from "../support";

test("a loading Button ignores presses", async () => {
  const onPress = jest.fn();
  await renderScreen(() => <Button title="Pay" isLoading onPress={onPress} />);

  await pressButton("Pay");

  expect(onPress).not.toHaveBeenCalled();
});

test("CodeBoxes completes with the digits of a pasted code", async () => {
  const onComplete = jest.fn();
  await renderScreen(() => <CodeBoxes label="Code" value="" onChangeText={jest.fn()} onComplete={onComplete} />);

  await enterText("Code", "482 109");

  expect(onComplete).toHaveBeenCalledWith("482109");
});

test("Stepper cannot pass its maximum", async () => {
  await renderScreen(() => <Stepper label="weight" value={20} max={20} onChange={jest.fn()} />);

  expect(screen.getByRole("button", { name: "Increase weight" })).toBeDisabled();
});

test("ErrorBoundary renders its children again after Reload", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  const Content = jest.fn(() => {
    throw new Error("Render failed");
  });
  await renderScreen(() => (
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>
  ));
  Content.mockImplementation(() => <Button title="Recovered" />);

  await pressButton("Reload");

  expect(screen.getByText("Recovered")).toBeOnTheScreen();
  consoleError.mockRestore();
});
