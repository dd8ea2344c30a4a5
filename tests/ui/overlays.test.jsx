import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Modal } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { ModalSheet } from "../../app/components/ui";
import { navigationRef } from "../../app/navigation/navigationRef";
import { confirmAction, showDialog } from "../../app/stores/dialogStore";
import { showToast } from "../../app/stores/toastStore";
import { advanceTime, EmptyScreen, pressButton, renderScreen } from "../support";

const pressAndroidBack = () => act(async () => fireEvent(screen.UNSAFE_getAllByType(Modal).at(-1), "requestClose"));

const openDialog = async (open, options) => {
  const onResult = jest.fn();
  await act(async () => {
    open(options).then(onResult);
  });
  return onResult;
};

describe("dialog", () => {
  test.each([
    ["OK", true],
    ["Cancel", false],
  ])("%s resolves confirmAction to %s", async (buttonName, expected) => {
    await renderScreen(EmptyScreen);
    const onResult = await openDialog(confirmAction, { title: "Delete?" });

    await pressButton(buttonName);

    expect(onResult).toHaveBeenCalledWith(expected);
  });

  test("Android Back resolves to false", async () => {
    await renderScreen(EmptyScreen);
    const onResult = await openDialog(confirmAction, { title: "Delete?" });

    await pressAndroidBack();

    expect(onResult).toHaveBeenCalledWith(false);
  });

  test("showDialog has no Cancel button by default", async () => {
    await renderScreen(EmptyScreen);

    await openDialog(showDialog, { title: "Saved" });

    expect(screen.getByRole("button", { name: "OK" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Cancel" })).toBeNull();
  });

  test("renders once, inside an open sheet", async () => {
    await renderScreen(() => <ModalSheet isVisible />);

    await openDialog(showDialog, { title: "Saved" });

    const [sheetModal, ...otherModals] = screen.UNSAFE_getAllByType(Modal);
    expect(otherModals).toHaveLength(0);
    expect(within(sheetModal).getByText("Saved")).toBeOnTheScreen();
  });

  test("Android Back above a sheet closes only the dialog", async () => {
    const onClose = jest.fn();
    await renderScreen(() => <ModalSheet isVisible onClose={onClose} />);
    const onResult = await openDialog(confirmAction, { title: "Delete?" });

    await pressAndroidBack();

    expect(onResult).toHaveBeenCalledWith(false);
    expect(onClose).not.toHaveBeenCalled();
  });

  test("hides the sheet beneath it from screen readers", async () => {
    await renderScreen(() => <ModalSheet isVisible title="Note" />);

    await openDialog(showDialog, { title: "Saved" });

    expect(screen.queryByText("Note")).toBeNull();
  });
});

describe("toast", () => {
  test("the next one appears after 3 seconds", async () => {
    await renderScreen(EmptyScreen);
    await act(async () => ["First", "Second"].forEach((message) => showToast({ message })));
    expect(screen.queryByText("Second")).toBeNull();

    await advanceTime(3000);

    expect(screen.getByText("Second")).toBeOnTheScreen();
  });

  test("a repeated message appears once", async () => {
    await renderScreen(EmptyScreen);
    await act(async () => ["Copied", "Copied"].forEach((message) => showToast({ message })));

    await advanceTime(3000);

    expect(screen.queryByText("Copied")).toBeNull();
  });
});

test.each([
  [true, 1],
  [false, 0],
])("with isDismissible=%s, Android Back calls a sheet's onClose %d times", async (isDismissible, callCount) => {
  const onClose = jest.fn();
  await renderScreen(() => <ModalSheet isVisible isDismissible={isDismissible} onClose={onClose} />);

  await pressAndroidBack();

  expect(onClose).toHaveBeenCalledTimes(callCount);
});

test.each([
  [200, 1],
  [40, 0],
])("dragging a sheet down by %d dp calls its onClose %d times", async (translationY, callCount) => {
  const onClose = jest.fn();
  await renderScreen(() => <ModalSheet isVisible onClose={onClose} />);

  await act(async () => fireGestureHandler(getByGestureTestId("sheet-drag"), [{ translationY, velocityY: 0 }]));
  await advanceTime(0);

  expect(onClose).toHaveBeenCalledTimes(callCount);
});

test("a sheet does not cover a screen that opens above its own", async () => {
  await renderScreen(() => <ModalSheet isVisible />);

  await act(async () => navigationRef.navigate("Chat"));

  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test("a sheet returns with its screen", async () => {
  await renderScreen(() => <ModalSheet isVisible title="Safety" />);
  await act(async () => navigationRef.navigate("Chat"));

  await act(async () => navigationRef.goBack());

  expect(screen.getByText("Safety")).toBeOnTheScreen();
});
