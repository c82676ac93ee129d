import type { Device, RegionalSettings } from "@/services/Device";

/** Every function is a Jest mock. Change `regionalSettings` to simulate a change on the device. */
export function createFakeDevice(overrides: Partial<RegionalSettings> = {}) {
  const regionalSettings: RegionalSettings = {
    locale: "en-US",
    uses24HourClock: false,
    weekStart: 1,
    timeZone: "Europe/London",
    ...overrides,
  };
  const device = {
    appVersion: "1.0.0",
    editorPresentation: "modal",
    isModalFullScreen: true,
    tabRole: "tab",
    listKeyboardProps: {},
    getRegionalSettings: jest.fn(() => ({ ...regionalSettings })),
    applyTheme: jest.fn(),
    hideSplashScreen: jest.fn(),
    playHaptic: jest.fn(),
    announceMessage: jest.fn(),
    focusElement: jest.fn(),
    interceptBackButton: jest.fn((_handler: () => void) => jest.fn()),
    openSystemSettings: jest.fn(async () => {}),
    reloadApp: jest.fn(async () => {}),
  } satisfies Device;
  return { ...device, regionalSettings };
}
