import { act, fireEvent, screen } from "@testing-library/react-native";

export const pressButton = async (name) => {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
};

/** Like pressButton, for a handler whose promise settles only after a later interaction, such as a dialog's answer. */
export const pressButtonWithoutWaiting = async (name) => {
  const button = await screen.findByRole("button", { name });
  await act(async () => {
    fireEvent.press(button);
  });
};

export const enterPin = async (pin) => {
  for (const digit of pin) await pressButton(digit);
};

export const enterText = async (label, text) => {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
};

/** Needs jest.useFakeTimers() before the app renders. */
export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
