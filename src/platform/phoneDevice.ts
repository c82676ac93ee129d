import { reloadAppAsync } from "expo";
import Constants from "expo-constants";
import * as Haptics from "expo-haptics";
import * as SplashScreen from "expo-splash-screen";
import * as SystemUI from "expo-system-ui";
import { AccessibilityInfo, Appearance, BackHandler, Linking, Platform } from "react-native";

import type { Device, HapticEffect } from "@/services/Device";

import { getRegionalSettings } from "./getRegionalSettings";

const HAPTIC_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export const phoneDevice: Device = {
  appVersion: Constants.expoConfig?.version ?? "",
  editorPresentation: "modal",
  isModalFullScreen: Platform.OS === "android",
  tabRole: Platform.OS === "ios" ? "button" : "tab",
  listKeyboardProps: { keyboardShouldPersistTaps: "handled", keyboardDismissMode: "on-drag" },

  getRegionalSettings,
  applyTheme(theme, backgroundColor) {
    Appearance.setColorScheme(theme === "system" ? "unspecified" : theme);
    void SystemUI.setBackgroundColorAsync(backgroundColor);
  },
  hideSplashScreen: SplashScreen.hide,
  playHaptic(effect) {
    void HAPTIC_EFFECTS[effect]();
  },
  announceMessage(message) {
    // TalkBack already reads `aria-live` regions, and would speak `message` twice.
    if (Platform.OS === "ios") {
      AccessibilityInfo.announceForAccessibility(message);
    }
  },
  focusElement: (element) => AccessibilityInfo.sendAccessibilityEvent(element, "focus"),
  interceptBackButton(handler) {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handler();
      return true;
    });
    return () => subscription.remove();
  },
  openSystemSettings: () => Linking.openSettings(),
  reloadApp: () => reloadAppAsync(),
};
