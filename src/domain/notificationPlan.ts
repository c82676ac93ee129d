import type { LocalDate } from "./localDate";
import { MS_PER_MINUTE, resolveInstant, toLocalDate, type LocalTime } from "./localTime";
import { listSeriesDates } from "./recurrence";
import type { ReminderOffset, Task } from "./task";
import { compareStrings } from "./taskOrder";

/** iOS keeps at most 64 pending notifications for an app. */
const MAX_NOTIFICATION_COUNT = 50;
const MAX_NOTIFICATIONS_PER_SERIES = 14;

/** Today's reminder may have passed, and so may tomorrow's when its offset crosses midnight. */
const MAX_ELAPSED_OCCURRENCE_COUNT = 2;

type TaskWithReminder = Task & {
  dueDate: LocalDate;
  dueTime: LocalTime;
  reminderOffsetMin: ReminderOffset;
};

export type PlannedNotification = { task: TaskWithReminder; fireAtMs: number };

export function hasReminder(task: Task): task is TaskWithReminder {
  return task.reminderOffsetMin !== null && task.dueDate !== null && task.dueTime !== null;
}

/** Returns the time that a reminder fires, in milliseconds since the epoch. */
export function getFireTime(date: LocalDate, time: LocalTime, offset: ReminderOffset): number {
  return resolveInstant(date, time).getTime() - offset * MS_PER_MINUTE;
}

function takeEarliest(notifications: PlannedNotification[], count: number): PlannedNotification[] {
  return notifications
    .sort(
      (first, second) =>
        first.fireAtMs - second.fireAtMs || compareStrings(first.task.id, second.task.id),
    )
    .slice(0, count);
}

/**
 * Returns the notifications that should be pending at `now`. Each task's next reminder takes a slot
 * first. Free slots go to later occurrences, so a series keeps firing while the app stays closed.
 */
export function planNotifications(openTasks: readonly Task[], now: Date): PlannedNotification[] {
  const today = toLocalDate(now);

  function listUpcoming(task: TaskWithReminder, count: number): PlannedNotification[] {
    const limit = count + MAX_ELAPSED_OCCURRENCE_COUNT;
    return [task.dueDate, ...listSeriesDates(task, { start: today, limit })]
      .map((date) => ({ task, fireAtMs: getFireTime(date, task.dueTime, task.reminderOffsetMin) }))
      .filter(({ fireAtMs }) => fireAtMs > now.getTime())
      .slice(0, count);
  }

  const nextNotifications = takeEarliest(
    openTasks.filter(hasReminder).flatMap((task) => listUpcoming(task, 1)),
    MAX_NOTIFICATION_COUNT,
  );
  const freeSlotCount = MAX_NOTIFICATION_COUNT - nextNotifications.length;
  if (freeSlotCount === 0) {
    return nextNotifications;
  }
  const laterNotifications = nextNotifications.flatMap(({ task }) =>
    listUpcoming(task, MAX_NOTIFICATIONS_PER_SERIES).slice(1),
  );
  return [...nextNotifications, ...takeEarliest(laterNotifications, freeSlotCount)];
}
