import {
  EMBEDDED_APP_CONFIG,
  nativeHaptics,
  nativeSplashScreen,
  nativeSystemUi,
} from "../../test/native-modules/expoDeviceModules";

import {
  AccessibilityInfo,
  Appearance,
  BackHandler,
  DeviceEventEmitter,
  Linking,
  Platform,
  processColor,
} from "react-native";

import { phoneDevice } from "./phoneDevice";

afterEach(() => {
  jest.clearAllMocks();
});

test("reads appVersion from the embedded app config", () => {
  expect(phoneDevice.appVersion).toBe(EMBEDDED_APP_CONFIG.version);
});

test("presents the editor as a modal, which is full screen on Android only", () => {
  expect(phoneDevice).toMatchObject({
    editorPresentation: "modal",
    isModalFullScreen: Platform.select({ ios: false, android: true }),
  });
});

test.each([
  ["light", "light"],
  ["dark", "dark"],
  ["system", "unspecified"],
])("applies theme %s as color scheme %s, with the root background", (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");

  phoneDevice.applyTheme(theme, "#101512");

  expect(setColorScheme.mock.calls).toEqual([[expectedScheme]]);
  expect(nativeSystemUi.setBackgroundColorAsync).toHaveBeenCalledWith(processColor("#101512"));
});

test("hides the splash screen", () => {
  phoneDevice.hideSplashScreen();

  expect(nativeSplashScreen.hide).toHaveBeenCalledTimes(1);
});

test.each([
  ["light", "impactAsync"],
  ["medium", "impactAsync"],
  ["success", "notificationAsync"],
])("plays the %s haptic effect with %s", (effect, nativeFunctionName) => {
  phoneDevice.playHaptic(effect);

  expect(nativeHaptics[nativeFunctionName].mock.calls).toEqual([[effect]]);
});

test("announces a message on iOS only", () => {
  phoneDevice.announceMessage("Deleted");

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual(
    Platform.select({ ios: [["Deleted"]], android: [] }),
  );
});

if (Platform.OS === "android") {
  test("keeps the back button from earlier listeners until it is restored", () => {
    const navigateBack = jest.fn(() => true);
    const handler = jest.fn();
    BackHandler.addEventListener("hardwareBackPress", navigateBack);

    const restoreBackButton = phoneDevice.interceptBackButton(handler);
    DeviceEventEmitter.emit("hardwareBackPress");
    expect(handler).toHaveBeenCalledTimes(1);
    expect(navigateBack).not.toHaveBeenCalled();

    restoreBackButton();
    DeviceEventEmitter.emit("hardwareBackPress");
    expect(handler).toHaveBeenCalledTimes(1);
    expect(navigateBack).toHaveBeenCalledTimes(1);
  });
}

test("opens the system settings, and passes a failure on", async () => {
  jest.mocked(Linking.openSettings).mockRejectedValueOnce(new Error("No settings activity"));

  await expect(phoneDevice.openSystemSettings()).rejects.toThrow("No settings activity");
});

test("reloads the JavaScript runtime", async () => {
  const reloadAppAsync = jest.spyOn(globalThis.expo, "reloadAppAsync").mockResolvedValue();

  await phoneDevice.reloadApp();

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
