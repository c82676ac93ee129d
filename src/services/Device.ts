import type { HostInstance, ScrollViewProps } from "react-native";

import type { WeekStart } from "@/domain/localDate";
import type { ThemePreference } from "@/domain/settings";

export type RegionalSettings = {
  /** A BCP 47 language tag. */
  locale: string;
  /** Null if the device does not report it, in which case `locale` decides. */
  uses24HourClock: boolean | null;
  weekStart: WeekStart;
  timeZone: string | null;
};

export type HapticEffect = "light" | "medium" | "success";

/** The features of the operating system that differ between platforms. */
export interface Device {
  readonly appVersion: string;
  /** The stack presentation that shows the editor above the tabs. */
  readonly editorPresentation: "modal" | "transparentModal";
  /** Whether a modal screen extends under the status bar. An iOS page sheet starts below it. */
  readonly isModalFullScreen: boolean;
  /** VoiceOver has no trait for "tab". */
  readonly tabRole: "tab" | "button";
  /** How a list treats the on-screen keyboard. In a browser, the list rejects these props. */
  readonly listKeyboardProps: Pick<
    ScrollViewProps,
    "keyboardShouldPersistTaps" | "keyboardDismissMode"
  >;

  getRegionalSettings(): RegionalSettings;
  /** Applies `theme` to native dialogs and `backgroundColor` to the root view. */
  applyTheme(theme: ThemePreference, backgroundColor: string): void;
  hideSplashScreen(): void;
  playHaptic(effect: HapticEffect): void;
  /** Speaks `message` on platforms whose screen reader ignores `aria-live`. */
  announceMessage(message: string): void;
  /** Moves the screen reader's focus to `element`. */
  focusElement(element: HostInstance): void;
  /** Routes Android's back button to `handler`. Returns the function that restores it. */
  interceptBackButton(handler: () => void): () => void;
  openSystemSettings(): Promise<void>;
  /** Restarts the JavaScript runtime. */
  reloadApp(): Promise<void>;
}
