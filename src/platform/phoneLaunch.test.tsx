import "../../test/native-modules/dateTimePickerDialogs";
import { nativeSplashScreen } from "../../test/native-modules/expoDeviceModules";
import { nativeNotifications } from "../../test/native-modules/expoNotifications";
import "../../test/native-modules/expoSqlite";

import { fireEvent, screen } from "expo-router/testing-library";

import { createPhoneServices } from "./createPhoneServices";
import { pressControl, renderApp } from "../../test/renderApp";

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));

test("saves a task with a reminder, and opens it from a tap that starts the app", async () => {
  const firstLaunch = await renderApp(createPhoneServices());
  expect(nativeSplashScreen.hide).toHaveBeenCalled();

  await pressControl("Add task");
  fireEvent.changeText(screen.getByLabelText("Title"), "Call the dentist");
  await pressControl(/^12:00/);
  await pressControl("Save");
  firstLaunch.unmount();

  const notificationIds = [...nativeNotifications.scheduled.keys()];
  expect(notificationIds).toEqual([expect.stringContaining(`@${Date.parse("2027-01-07T12:00Z")}`)]);
  nativeNotifications.deliverNotification(notificationIds[0]);
  nativeNotifications.tapNotification(notificationIds[0]);
  await renderApp(createPhoneServices());

  expect(await screen.findByLabelText("Title")).toHaveDisplayValue("Call the dentist");
  await pressControl("Cancel");
  expect(screen.getByRole("checkbox", { name: "Call the dentist" })).toBeOnTheScreen();
  await pressControl("Add task");
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("");
});
