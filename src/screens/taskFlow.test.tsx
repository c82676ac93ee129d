import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";

import {
  createFakeServices,
  pressControl,
  renderApp,
  waitUntilSettled,
} from "../../test/renderApp";
import { BINS, MILK, TODAY } from "../../test/scenario";

test("adds, edits, completes, deletes and restores a task", async () => {
  const services = createFakeServices();
  const view = await renderApp(services);
  expect(screen.getByText("No tasks yet. Tap + to add one.")).toBeOnTheScreen();

  await pressControl("Add task");
  expect(view.getPathname()).toBe("/task/new");
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  fireEvent.changeText(screen.getByLabelText("Title"), "Buy milk");
  await pressControl("Save");
  expect(screen.getByRole("button", { name: "Today, 1 task" })).toBeExpanded();

  await pressControl("Buy milk");
  fireEvent.changeText(screen.getByLabelText("Title"), "Buy bread");
  await pressControl("Tomorrow");
  await pressControl("Save");
  expect(screen.getByRole("button", { name: "Tomorrow, 1 task" })).toBeOnTheScreen();

  await pressControl("Buy bread", "checkbox");
  await pressControl("Show completed", "switch");
  expect(screen.getByRole("checkbox", { name: "Buy bread" })).toBeChecked();

  await pressControl(/^Buy bread/);
  await pressControl("Delete");
  expect(services.repository.tasks).toEqual([]);
  await pressControl("Undo");

  expect(services.repository.tasks).toMatchObject([{ title: "Buy bread", status: "done" }]);
  expect(services.device.playHaptic.mock.calls.flat()).toEqual(["success", "success", "light"]);
});

test("keeps the editor open until the write commits", async () => {
  const services = createFakeServices([MILK]);
  await renderApp(services);
  const commit = jest
    .spyOn(services.repository, "commitChangeSet")
    .mockReturnValue(new Promise(() => {}));

  await pressControl("Buy milk");
  fireEvent.changeText(screen.getByLabelText("Title"), "Buy bread");
  await pressControl("Save");
  await pressControl("Save");

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Buy bread");
  expect(commit).toHaveBeenCalledTimes(1);
});

test("announces a failed write and keeps the form", async () => {
  const services = createFakeServices([MILK]);
  await renderApp(services);
  await pressControl("Buy milk");
  fireEvent.changeText(screen.getByLabelText("Notes"), "Oat");

  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  services.repository.writeFailure.arm();
  await pressControl("Save");

  expect(services.device.announceMessage).toHaveBeenCalledWith("Couldn't save task. Try again.");
  expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Oat");
  expect(services.repository.tasks).toEqual([MILK]);
});

test("asks before going back discards changes, and closes the sheet on the back button", async () => {
  const services = createFakeServices([MILK]);
  const view = await renderApp(services);
  await pressControl("Buy milk");
  fireEvent.changeText(screen.getByLabelText("Title"), "Buy bread");

  act(() => router.back());
  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
  await waitUntilSettled();
  expect(services.device.focusElement).toHaveBeenCalledTimes(1);
  act(services.device.interceptBackButton.mock.lastCall[0]);
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Buy bread");

  await pressControl("Cancel");
  await pressControl("Discard");
  expect(view.getPathname()).toBe("/");
  expect(services.repository.tasks).toEqual([MILK]);
});

test("deletes a row through its screen reader action", async () => {
  const services = createFakeServices([MILK]);
  await renderApp(services);

  fireEvent(screen.getByRole("button", { name: "Buy milk" }), "accessibilityAction", {
    nativeEvent: { actionName: "delete" },
  });
  await waitUntilSettled();

  expect(services.repository.tasks).toEqual([]);
  expect(services.device.announceMessage).toHaveBeenCalledWith("Deleted “Buy milk”");
});

test("follows the 24-hour setting in the picker, the row and the notification", async () => {
  const services = createFakeServices([MILK]);
  services.device.regionalSettings.uses24HourClock = true;
  services.dateTimePicker.pickTime.mockImplementation(({ onSelect }) => onSelect("20:00"));
  await renderApp(services);

  await pressControl("Buy milk");
  await pressControl("Due time, None");
  await pressControl("Save");

  expect(services.dateTimePicker.pickTime.mock.lastCall).toMatchObject([{ uses24HourClock: true }]);
  expect(screen.getByText("20:00")).toBeOnTheScreen();
  expect(services.notifier.listPending()).toMatchObject([
    { fireAt: `${TODAY}T20:00:00.000Z`, body: "Due at 20:00" },
  ]);
});

test("returns to the calendar after deleting a series from a projected occurrence's editor", async () => {
  const services = createFakeServices([BINS]);
  const view = await renderApp(services);
  await pressControl("Calendar", "tab");
  await pressControl("Tuesday, January 19, 2027, open tasks");

  await pressControl(/^Bins/);
  await pressControl("Delete");
  await pressControl("All future");

  expect(view.getPathname()).toBe("/calendar");
  expect(screen.getByLabelText("Tuesday, January 19, 2027, no tasks")).toBeSelected();
});
