import SegmentedControl from "@react-native-segmented-control/segmented-control";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { StatusBar } from "expo-status-bar";
import { AppState } from "react-native";

import { getDefaultSettings } from "@/domain/settings";
import { NewerSchemaError } from "@/services/Repository";

import {
  createFakeServices,
  pressControl,
  renderApp,
  waitUntilSettled,
} from "../../../test/renderApp";
import { DENTIST, MILK } from "../../../test/scenario";

test("keeps the splash screen until the tasks and the theme are loaded", async () => {
  const services = createFakeServices([MILK]);
  const { repository, device } = services;
  await repository.saveSettings({ ...getDefaultSettings(1), theme: "dark" });
  let finishOpening;
  jest
    .spyOn(repository, "open")
    .mockReturnValue(new Promise((resolve) => (finishOpening = resolve)));

  await renderApp(services);
  expect(device.hideSplashScreen).not.toHaveBeenCalled();
  expect(screen.queryAllByText(/./)).toEqual([]);
  finishOpening();
  await waitUntilSettled();

  expect(screen.getByText("Buy milk")).toHaveStyle({ color: "#E9EEE9" });
  expect(device.hideSplashScreen).toHaveBeenCalledTimes(1);
});

test.each([
  [new Error("disk I/O error"), "disk I/O error"],
  [new NewerSchemaError(2, 1), /saved by a newer version of Dayleaf/],
])("shows the cause of %s and opens on retry", async (error, expectedText) => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  const services = createFakeServices([MILK]);
  jest.spyOn(services.repository, "open").mockRejectedValueOnce(error);

  await renderApp(services);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(services.device.hideSplashScreen).toHaveBeenCalled();

  await pressControl("Try again");
  expect(screen.getByText("Buy milk")).toBeOnTheScreen();
});

test("shows the error boundary after a failed read, and recovers on retry", async () => {
  const services = createFakeServices([MILK]);
  await renderApp(services);
  const logError = jest.spyOn(console, "error").mockImplementation(() => {});
  jest.spyOn(services.repository, "listTasks").mockRejectedValueOnce(new Error("disk I/O error"));

  await pressControl("Show completed", "switch");
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  logError.mockRestore();

  await pressControl("Try again");
  expect(screen.getByText("Buy milk")).toBeOnTheScreen();
});

test("says how many rows could not be read", async () => {
  const services = createFakeServices();
  jest
    .spyOn(services.repository, "listTasks")
    .mockResolvedValueOnce({ tasks: [MILK], unreadableIds: ["first", "second"] });

  await renderApp(services);

  expect(screen.getByText("2 tasks couldn't be read. Nothing was deleted.")).toBeOnTheScreen();
  expect(screen.getByText("Buy milk")).toBeOnTheScreen();
});

test("picks up the date and the permission on returning from system settings", async () => {
  const services = createFakeServices([DENTIST]);
  services.notifier.setPermission("denied");
  jest.mocked(AppState.addEventListener).mockClear();
  await renderApp(services);
  await pressControl("Reminders are off. Enable notifications in Settings.");
  await pressControl("Open system settings");
  expect(services.device.openSystemSettings).toHaveBeenCalledTimes(1);

  services.notifier.setPermission("granted");
  jest.setSystemTime(new Date("2027-01-08T07:00:00Z"));
  await act(async () =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener("active")),
  );

  expect(screen.getByRole("button", { name: "Notifications, On" })).toBeOnTheScreen();
  await pressControl("Tasks", "tab");
  expect(screen.getByRole("button", { name: "Overdue, 1 task" })).toBeOnTheScreen();
});

test("applies a theme to the status bar and to native dialogs", async () => {
  const services = createFakeServices();
  await renderApp(services);
  await pressControl("Settings", "tab");

  const [themeControl] = screen.UNSAFE_getAllByType(SegmentedControl);
  fireEvent(themeControl, "change", { nativeEvent: { selectedSegmentIndex: 2 } });
  await waitUntilSettled();

  expect(services.device.applyTheme).toHaveBeenLastCalledWith("dark", "#101512");
  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe("light");
});
