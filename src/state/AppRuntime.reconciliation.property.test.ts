import fc from "fast-check";

import { createOpenTasksArbitrary, SEED } from "../../test/logic/arbitraries";
import { commandTemplateArbitrary, resolveCommand } from "../../test/logic/randomCommands";
import { spyOnWarnings } from "../../test/logic/spyOnWarnings";
import { listExpectedNotifications, sortNotifications } from "../../test/logic/temporalOracle";
import { launchApp } from "../../test/logic/TestApp";
import { TODAY } from "../../test/scenario";

const NOTIFIER_METHODS = [
  "getPermission",
  "schedule",
  "cancel",
  "cancelAll",
  "listScheduledIds",
  "dismissDelivered",
];
const MINUTES_PER_DAY = 24 * 60;

const openMethodArbitrary = fc.constantFrom("launch", "enterForeground");

function createEventArbitrary(type, weight, valueArbitrary) {
  return { weight, arbitrary: valueArbitrary.map((value) => ({ type, value })) };
}

const eventArbitrary = fc.oneof(
  createEventArbitrary("command", 6, commandTemplateArbitrary),
  createEventArbitrary(
    "clockJump",
    2,
    fc.integer({ min: -3 * MINUTES_PER_DAY, max: 10 * MINUTES_PER_DAY }),
  ),
  createEventArbitrary("permissionChange", 1, fc.constantFrom("granted", "denied", "undetermined")),
  createEventArbitrary("notifierFailure", 3, fc.constantFrom(...NOTIFIER_METHODS)),
  createEventArbitrary("appOpen", 2, openMethodArbitrary),
);

const EVENT_HANDLERS = {
  async command(app, template) {
    const { name, parameters } = resolveCommand(template, app.readTaskRows());
    expect(await app.runCommand(name, ...parameters)).not.toBeNull();
  },
  clockJump: (app, minuteCount) => app.setSystemTime(Date.now() + minuteCount * 60_000),
  permissionChange: (app, permission) => app.notifier.setPermission(permission),
  notifierFailure(app, methodName) {
    jest
      .spyOn(app.notifier, methodName)
      .mockRejectedValueOnce(new Error("Injected notifier failure"));
  },
  appOpen: (app, openMethodName) => app[openMethodName](),
};

async function expectScheduleToEqualPlan(app) {
  const isGranted = (await app.notifier.getPermission()) === "granted";
  const expected = isGranted ? listExpectedNotifications(app.readTaskRows(), new Date()) : [];
  const storedRows = await app.repository.listScheduledNotifications();

  // The oracle has at most 50 distinct future notifications, all of open tasks.
  expect(sortNotifications(app.notifier.listPending())).toMatchObject(expected);
  expect(storedRows.map((row) => row.osNotificationId).sort()).toEqual(
    (await app.notifier.listScheduledIds()).sort(),
  );
}

test("after any history, the next app open makes the pending notifications equal the plan", async () => {
  await fc.assert(
    fc.asyncProperty(
      createOpenTasksArbitrary(TODAY, 16),
      fc.array(eventArbitrary, { maxLength: 25, size: "max" }),
      openMethodArbitrary,
      async (tasks, events, openMethodName) => {
        spyOnWarnings();
        const app = await launchApp(tasks);
        for (const { type, value } of events) {
          await EVENT_HANDLERS[type](app, value);
        }
        // Discards the injected failures that no call has consumed.
        jest.restoreAllMocks();

        await app[openMethodName]();
        await expectScheduleToEqualPlan(app);

        app.notifier.setPermission("granted");
        await app[openMethodName]();
        await expectScheduleToEqualPlan(app);
      },
    ),
    { seed: SEED, numRuns: 60 },
  );
});
