import { act, fireEvent, screen } from "@testing-library/react-native";

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Also runs the zero-delay timers, through which a query or mutation notifies its components. */
const runInteraction = async (interaction) => {
  await act(async () => interaction());
  await advanceTime(0);
};

export const pressButton = async (name) => {
  const button = await screen.findByRole("button", { name });
  await runInteraction(() => fireEvent.press(button));
};

/** Like pressButton, for a handler whose promise settles only after a later interaction, such as a dialog's answer. */
export const pressButtonWithoutWaiting = async (name) => {
  const button = await screen.findByRole("button", { name });
  await runInteraction(() => {
    fireEvent.press(button);
  });
};

export const pressRadio = async (name) => {
  const radio = await screen.findByRole("radio", { name });
  await runInteraction(() => fireEvent.press(radio));
};

export const setSwitch = async (label, isOn) => {
  const control = await screen.findByLabelText(label);
  await runInteraction(() => fireEvent(control, "valueChange", isOn));
};

export const enterPin = async (pin) => {
  for (const digit of pin) await pressButton(digit);
};

export const enterText = async (label, text) => {
  const input = await screen.findByLabelText(label);
  await runInteraction(() => fireEvent.changeText(input, text));
};
