import { launchApp } from "../../test/logic/TestApp";
import { MILK, TODAY } from "../../test/scenario";

test("the clock ticks on minute boundaries, not a minute after launch", async () => {
  const { runtime } = await launchApp([], { now: "2027-01-07T07:00:45Z" });
  const times = [];
  runtime.clock.store.subscribe(({ time }) => times.push(time));

  jest.advanceTimersByTime(14_999);
  expect(times).toEqual([]);

  jest.advanceTimersByTime(60_001);
  expect(times).toEqual(["07:01", "07:02"]);
});

test("groups move on when the app stays open across midnight", async () => {
  const nextDayTask = { ...MILK, id: "next-day", dueDate: "2027-01-08" };
  const app = await launchApp([MILK, nextDayTask], { now: "2027-01-07T23:59Z" });
  expect(app.getDueGroups()).toMatchObject({ today: [MILK], tomorrow: [nextDayTask] });

  jest.advanceTimersByTime(2 * 60_000);

  expect(app.runtime.clock.store.getState()).toEqual({ date: "2027-01-08", time: "00:01" });
  expect(app.getDueGroups()).toMatchObject({ overdue: [MILK], today: [nextDayTask] });
});

test("the next tick follows a system clock that was set back", async () => {
  const app = await launchApp();

  app.setSystemTime("2027-01-06T20:00Z");
  jest.advanceTimersByTime(60_000);

  expect(app.runtime.clock.store.getState()).toEqual({ date: "2027-01-06", time: "20:01" });
});

test("a foreground event notifies subscribers only if the minute changed", async () => {
  const app = await launchApp();
  const readings = [];
  app.runtime.clock.store.subscribe((now) => readings.push(now));

  await app.enterForeground();
  app.setSystemTime("2027-01-07T18:30Z");
  await app.enterForeground();

  expect(readings).toEqual([{ date: TODAY, time: "18:30" }]);
});

test("a stopped runtime leaves no timer", async () => {
  const app = await launchApp([MILK]);
  await app.runCommand("completeTask", MILK.id);
  app.runtime.notices.show({ message: "Saved", tone: "info" });
  await app.enterForeground();

  app.terminate();

  expect(jest.getTimerCount()).toBe(0);
});
