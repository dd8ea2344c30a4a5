import { act, screen, waitFor } from "@testing-library/react-native";
import { EventEmitter } from "expo";
import { lockAsync } from "expo-screen-orientation";
import { useVideoPlayer } from "expo-video";
import { useState } from "react";

import { navigationRef } from "../../app/navigation/navigationRef";
import DramaPlayerScreen from "../../app/screens/dramas/DramaPlayerScreen";
import { uploadWatchPositions } from "../../app/stores/watchPositionStore";
import {
  advanceTime,
  buildNetworkError,
  fakeApi,
  getCurrentRoute,
  pressButton,
  renderScreen,
  setAppState,
} from "../support";
import { buildProgress, buildTitle, TITLE_ID } from "./titleModels";

jest.mock("expo-screen-orientation", () => ({
  lockAsync: jest.fn(async () => {}),
  OrientationLock: { LANDSCAPE: "landscape", PORTRAIT_UP: "portrait" },
}));

let player;

const createFakePlayer = () => {
  player = Object.assign(new EventEmitter(), { currentTime: 0, duration: 600, play: jest.fn(), pause: jest.fn() });
  return player;
};

const emitEvent = (name, payload) => act(async () => player.emit(name, payload));
const finishLoading = async () => {
  await waitFor(() => expect(screen.getByLabelText("Playback position")).toBeOnTheScreen());
  await emitEvent("statusChange", { status: "readyToPlay" });
};
const emitPlaybackPositions = async (...positions) => {
  for (const currentTime of positions) await emitEvent("timeUpdate", { currentTime });
};
const getSavedPositions = () => fakeApi.getRequests("saveWatchProgress").map(({ body }) => body.positionS);

const openPlayer = async () => {
  const app = await renderScreen(DramaPlayerScreen, { params: { titleId: TITLE_ID, episodeNo: 1 } });
  await finishLoading();
  return app;
};

beforeEach(() => {
  useVideoPlayer.mockImplementation(function useFakePlayer() {
    return useState(createFakePlayer)[0];
  });
  fakeApi.on("getTitle", buildTitle(buildProgress(1, 300)));
  fakeApi.on("saveWatchProgress", {});
});

test("playback starts at the saved position", async () => {
  await openPlayer();

  expect(player.currentTime).toBe(300);
  expect(player.play).toHaveBeenCalledTimes(1);
});

test("positions reported before the seek completes are not saved", async () => {
  await openPlayer();

  await emitPlaybackPositions(0, 0.5);
  await pressButton("Back");

  expect(getSavedPositions()).toEqual([]);
});

test("the position is saved every 10 s of playback and on closing", async () => {
  await openPlayer();

  await emitPlaybackPositions(300, 305, 310, 314.6);
  await pressButton("Back");

  expect(getSavedPositions()).toEqual([310, 314]);
});

test("the position is saved when the app leaves the foreground", async () => {
  await openPlayer();
  await emitPlaybackPositions(303);

  await setAppState("background");

  expect(getSavedPositions()).toEqual([303]);
});

test("a position that failed to upload is used after a restart", async () => {
  fakeApi.on("saveWatchProgress", buildNetworkError());
  const { restartApp } = await openPlayer();
  await emitPlaybackPositions(300, 420);

  await restartApp();
  await finishLoading();

  expect(player.currentTime).toBe(420);
});

test("a position that failed to upload is sent again until it succeeds", async () => {
  fakeApi.on("saveWatchProgress", buildNetworkError());
  await openPlayer();
  await emitPlaybackPositions(300, 420);
  fakeApi.on("saveWatchProgress", {});

  await act(uploadWatchPositions);
  await act(uploadWatchPositions);

  expect(getSavedPositions()).toEqual([420, 420]);
});

test("a retry after a playback error continues where it stopped", async () => {
  await openPlayer();
  await emitPlaybackPositions(304);
  await emitEvent("statusChange", { status: "error" });

  await pressButton("Try again");
  await finishLoading();

  expect(player.currentTime).toBe(304);
});

test("the next episode starts after a countdown", async () => {
  await openPlayer();

  await emitEvent("playToEnd");
  await advanceTime(9000);

  expect(getCurrentRoute().params.episodeNo).toBe(2);
  expect(getSavedPositions()).toEqual([600]);
});

test("the next episode does not start after its countdown is cancelled", async () => {
  await openPlayer();
  await emitEvent("playToEnd");

  await pressButton("Cancel");
  await advanceTime(9000);

  expect(getCurrentRoute().params.episodeNo).toBe(1);
});

test("the next episode does not start beneath another screen", async () => {
  await openPlayer();
  await emitEvent("playToEnd");

  await act(async () => navigationRef.navigate("Chat"));
  await advanceTime(9000);

  expect(navigationRef.getRootState().routes.at(-2).params.episodeNo).toBe(1);
});

test("the screen is landscape only while the player is open", async () => {
  await openPlayer();

  await pressButton("Back");

  expect(lockAsync.mock.calls).toEqual([["landscape"], ["portrait"]]);
});
