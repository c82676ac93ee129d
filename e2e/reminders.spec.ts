import { expect, test } from "./support/fixtures";
import { buildTask } from "../test/buildTask";
import { DENTIST, MILK, PILL, TODAY } from "../test/scenario";

const TEA = buildTask("Tea", { dueDate: TODAY, dueTime: "07:03", reminderOffsetMin: 0 });
const BANNER = "Reminders are off. Enable notifications in Settings.";

test.describe("with permission", () => {
  test.beforeEach(({ app }) => app.dev.setNotificationPermission("granted"));

  test("delivers a notification while the app is closed, and opens its task", async ({
    app,
    page,
  }) => {
    await app.dev.seedTasks([TEA]);
    await page.goto("about:blank");
    await page.clock.fastForward("03:00");
    await app.launch();

    await app.getRow("Notification: Tea, Due at 7:03 AM").click();

    await expect(app.getTextbox("Title")).toHaveValue("Tea");
  });

  test("delivers nothing for a task that was deleted before it was due", async ({ app, page }) => {
    await app.dev.seedTasks([TEA, { ...TEA, id: "toast", title: "Toast" }]);
    await app.swipeHorizontally(app.getRow("Tea"));
    await app.expectSections({ Today: ["Toast"] });

    await page.clock.fastForward("03:00");

    await expect(app.getRow("Notification: Toast")).toBeVisible();
    await expect(app.getRow("Notification: Tea")).toHaveCount(0);
  });

  test("closes a sheet and opens the Tasks tab when the tapped task no longer exists", async ({
    app,
  }) => {
    await app.openTab("Settings");
    await app.getRow("Default reminder").click();
    await app.dev.tapNotification("deleted-task");

    await expect(app.getText("That task no longer exists.")).toBeVisible();
    await expect(app.getHeading("Tasks")).toBeVisible();
  });

  test("opens each of five same-minute notifications in a single editor", async ({ app, page }) => {
    const titles = ["One", "Two", "Three", "Four", "Five"];
    await app.dev.seedTasks(titles.map((title) => ({ ...TEA, id: title, title })));
    await app.openTab("Calendar");
    await page.clock.fastForward("03:00");

    for (const title of titles) {
      await app.getRow(`Notification: ${title}`).click();
      await expect(page.getByLabel("Title", { exact: true })).toHaveValue(title);
    }
    await app.getButton("Cancel").click();
    await expect(app.getHeading("Tasks")).toBeVisible();
  });

  test("holds a tap until an editor with changes closes", async ({ app }) => {
    await app.dev.seedTasks([MILK, DENTIST]);
    await app.getRow("Buy milk").click();
    await app.getTextbox("Title").fill("Buy bread");

    await app.dev.tapNotification(DENTIST.id);
    await expect(app.getTextbox("Title")).toHaveValue("Buy bread");
    await app.getButton("Save").click();

    await expect(app.getTextbox("Title")).toHaveValue("Call the dentist");
    await app.getButton("Cancel").click();
    await app.expectSections({ Today: ["Call the dentist", "Buy bread"] });
  });

  test("moves the reminder to tomorrow when a daily task is completed early", async ({ app }) => {
    await app.dev.seedTasks([PILL]);
    await app.completeTask("Pill");
    expect((await app.listFireTimes())[0]).toBe("2027-01-08T08:00:00.000Z");
  });
});

test("requests permission when the first reminder is saved", async ({ app }) => {
  await app.startNewTask("Lunch");
  await app.getButton("12:00 PM").click();
  await app.saveTask();

  expect(await app.dev.listScheduledNotifications()).toMatchObject([
    { title: "Lunch", fireAt: "2027-01-07T12:00:00.000Z" },
  ]);
  await expect(app.getButton(BANNER)).toBeHidden();
});

test("saves a timed task and shows the banner when permission is denied", async ({ app }) => {
  await app.dev.setNotificationPermission("denied");
  await app.startNewTask("Lunch");
  await app.getButton("12:00 PM").click();
  await app.saveTask();

  await app.expectSections({ Today: ["Lunch"] });
  expect(await app.listFireTimes()).toEqual([]);
  await app.getButton(BANNER).click();
  await expect(app.getButton("Open system settings")).toBeVisible();
});

test("warns that a reminder in the past will not fire", async ({ app }) => {
  await app.dev.seedTasks([TEA]);
  await app.getRow("Tea").click();
  await app.getRow("Reminder").click();
  await app.selectOption("5 minutes before");

  await expect(app.getText("That time has passed, so this reminder won't fire.")).toBeVisible();
  await expect(app.getButton("Save")).toBeEnabled();
});
