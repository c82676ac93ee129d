import { getRegionalSettings } from "@/platform/getRegionalSettings";
import type { Device } from "@/services/Device";

import { version } from "../package.json";

export const previewDevice: Device = {
  appVersion: version,
  // In a browser, "modal" hides the tabs, and their lists lose their layout.
  editorPresentation: "transparentModal",
  isModalFullScreen: true,
  tabRole: "tab",
  listKeyboardProps: {},
  getRegionalSettings,

  applyTheme(_theme, backgroundColor) {
    document.body.style.backgroundColor = backgroundColor;
  },

  // A browser has no splash screen and no haptics, and it reads `aria-live` regions itself.
  hideSplashScreen() {},
  playHaptic() {},
  announceMessage() {},

  focusElement(element) {
    if (element instanceof HTMLElement && !document.activeElement?.closest("[role=dialog]")) {
      element.tabIndex = -1;
      element.focus({ preventScroll: true });
    }
  },

  interceptBackButton(handler) {
    const handleKeyDown = (event: KeyboardEvent): void => {
      if (event.key === "Escape") {
        handler();
      }
    };
    window.addEventListener("keydown", handleKeyDown, { capture: true });
    return () => window.removeEventListener("keydown", handleKeyDown, { capture: true });
  },

  openSystemSettings: () => Promise.reject(new Error("A browser has no system settings to open")),
  reloadApp: () => Promise.resolve(window.location.reload()),
};
