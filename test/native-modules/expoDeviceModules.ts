/** Mocks of the native modules behind `phoneDevice`. Import them before their libraries. */
import { registerExpoModule } from "./registerExpoModule";

export const nativeHaptics = { impactAsync: jest.fn(), notificationAsync: jest.fn() };
export const nativeSplashScreen = { preventAutoHideAsync: jest.fn(), hide: jest.fn() };
export const nativeSystemUi = { setBackgroundColorAsync: jest.fn() };
export const EMBEDDED_APP_CONFIG = { name: "Dayleaf", scheme: "dayleaf", version: "1.2.3" };

registerExpoModule("ExpoHaptics", nativeHaptics);
registerExpoModule("ExpoSplashScreen", nativeSplashScreen);
registerExpoModule("ExpoSystemUI", nativeSystemUi);
registerExpoModule("ExponentConstants", {
  executionEnvironment: "bare",
  manifest: EMBEDDED_APP_CONFIG,
});
