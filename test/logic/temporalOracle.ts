// Reference implementations of the date rules. They use Temporal and share no code with the app.
import { Temporal } from "temporal-polyfill";

import type { Recurrence } from "@/domain/recurrence";
import type { Task } from "@/domain/task";

/** The zone that `TimeZoneEnvironment` was configured with. */
export const TIME_ZONE = process.env.TZ;

/** Resolves `YYYY-MM-DDTHH:mm` in `TIME_ZONE`. */
export function toInstant(localDateTime: string): string {
  const { epochMilliseconds } =
    Temporal.PlainDateTime.from(localDateTime).toZonedDateTime(TIME_ZONE);
  return new Date(epochMilliseconds).toISOString();
}

export function offsetDate(date: string, days: number): string {
  return Temporal.PlainDate.from(date).add({ days }).toString();
}

/** Yields every series date of `recurrence`, in order. */
export function* generateSeriesDates(recurrence: Recurrence): Generator<string> {
  const { dueDate, repeatRule, repeatInterval, repeatEndDate, repeatAnchorDay } = recurrence;
  if (repeatRule === "none") {
    return;
  }
  const unit = { daily: "days", weekly: "weeks", monthly: "months" }[repeatRule];
  const origin = Temporal.PlainDate.from(dueDate);
  for (let unitCount = repeatInterval; ; unitCount += repeatInterval) {
    const shifted = origin.add({ [unit]: unitCount });
    const date = String(unit === "months" ? shifted.with({ day: repeatAnchorDay }) : shifted);
    if (date > (repeatEndDate ?? "2999-12-31")) {
      return;
    }
    yield date;
  }
}

function listFireTimes(task: Task, now: Date): string[] {
  const fireTimes = [];
  const seriesDates = generateSeriesDates(task);
  for (let date = task.dueDate; date && fireTimes.length < 14; date = seriesDates.next().value) {
    const dueAtMs = Date.parse(toInstant(`${date}T${task.dueTime}`));
    const fireAt = new Date(dueAtMs - task.reminderOffsetMin * 60_000);
    if (fireAt > now) {
      fireTimes.push(fireAt.toISOString());
    }
  }
  return fireTimes;
}

type NotificationKey = { taskId: string; fireAt: string };

export function sortNotifications<Item extends NotificationKey>(items: readonly Item[]): Item[] {
  const getSortKey = ({ fireAt, taskId }: Item) => fireAt + taskId;
  return items.toSorted((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

/** Lists the notifications that must be pending at `now`, in the order of `sortNotifications`. */
export function listExpectedNotifications(tasks: readonly Task[], now: Date) {
  const notificationsByTask = tasks
    .filter((task) => task.status === "open" && task.reminderOffsetMin !== null)
    .map((task) =>
      listFireTimes(task, now).map((fireAt) => ({ taskId: task.id, fireAt, title: task.title })),
    );
  const byPriority = [
    ...sortNotifications(notificationsByTask.flatMap((items) => items.slice(0, 1))),
    ...sortNotifications(notificationsByTask.flatMap((items) => items.slice(1))),
  ];
  return sortNotifications(byPriority.slice(0, 50));
}
