import AsyncStorage from "@react-native-async-storage/async-storage";
import { buildRound } from "@test/builders";
import { notificationAsync, selectionAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getLocales } from "expo-localization";
import { hide } from "expo-splash-screen";
import { Appearance } from "react-native";
import { deviceServices } from "../deviceServices";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-haptics");
jest.mock("expo-keep-awake");
jest.mock("expo-localization");
jest.mock("expo-splash-screen");
jest.mock("react-native-view-shot", () => ({}));

const { appearance, haptics, keepAwake, locale, store } = deviceServices;

test("stores a round in AsyncStorage", async () => {
  const round = buildRound();

  await store.saveRound(round);

  expect(await AsyncStorage.getAllKeys()).toContain("round:round-1");
  expect((await store.loadRound(round.id)).value).toEqual(round);
});

test("returns the language tags in order of preference", () => {
  getLocales.mockReturnValue([{ languageTag: "de-AT" }, { languageTag: "en-GB" }]);

  expect(locale.getLanguageTags()).toEqual(["de-AT", "en-GB"]);
});

test.each([
  ["system", "unspecified"],
  ["light", "light"],
  ["dark", "dark"],
])("maps the %s theme to the %s colour scheme", (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme").mockImplementation();

  appearance.setColorScheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

test("hides the splash screen", () => {
  appearance.hideSplashScreen();

  expect(hide).toHaveBeenCalled();
});

test("deactivates keep-awake with the tag that activated it", () => {
  activateKeepAwakeAsync.mockResolvedValue();
  deactivateKeepAwake.mockResolvedValue();

  keepAwake.activate();
  keepAwake.deactivate();

  expect(deactivateKeepAwake.mock.calls).toEqual([activateKeepAwakeAsync.mock.lastCall]);
});

test("plays the success haptic", () => {
  notificationAsync.mockResolvedValue();

  haptics.playSuccess();

  expect(notificationAsync).toHaveBeenCalledWith("success");
});

test("only logs a haptic that fails", async () => {
  const error = new Error("Haptics are unavailable");
  const warn = jest.spyOn(console, "warn").mockImplementation();
  selectionAsync.mockRejectedValue(error);

  haptics.playSelection();
  await Promise.resolve();

  expect(warn).toHaveBeenCalledWith(error);
});
