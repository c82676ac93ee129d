import { getEndOfMonth, getYearMonth, shiftDate, type LocalDate } from "@/domain/localDate";
import { getStartOfDay } from "@/domain/localTime";
import type { Task } from "@/domain/task";

import { buildTask } from "../test/buildTask";

export function buildSampleTasks(today: LocalDate): Task[] {
  const buildOpenTask = (title: string, dayOffset: number, overrides?: Partial<Task>): Task =>
    buildTask(title, { dueDate: shiftDate(today, dayOffset), ...overrides });
  const buildDoneTask = (title: string, dayOffset: number): Task =>
    buildOpenTask(title, dayOffset, {
      completedAt: getStartOfDay(shiftDate(today, Math.min(0, dayOffset))),
    });

  return [
    buildOpenTask("Return library books", -1),
    buildOpenTask("Call the dentist", 0, {
      notes: "Ask about the March check-up",
      dueTime: "14:30",
      reminderOffsetMin: 15,
    }),
    buildOpenTask("Buy milk", 0),
    buildOpenTask("Take vitamins", 1, {
      dueTime: "08:00",
      reminderOffsetMin: 0,
      repeatRule: "daily",
    }),
    buildOpenTask("Put the recycling out", 3, {
      notes: "Blue bin. Flatten the boxes first.",
      dueTime: "18:00",
      reminderOffsetMin: 15,
      repeatRule: "weekly",
      repeatInterval: 2,
    }),
    buildOpenTask("Service the bike", 9),
    buildOpenTask("Send Ana's birthday card", 12),
    buildTask("Pay the rent", {
      dueDate: getEndOfMonth(getYearMonth(today)),
      repeatRule: "monthly",
      repeatAnchorDay: 31,
    }),
    buildOpenTask("Renew passport", 60),
    buildTask("Sort out the photo albums"),
    buildDoneTask("Water the plants", 0),
    buildDoneTask("Reply to the landlord", 0),
    buildDoneTask("Book the train", 3),
    buildDoneTask("Pick up the parcel", -2),
    buildDoneTask("Change the bed", -5),
    buildDoneTask("Back up the laptop", -6),
    buildDoneTask("Defrost the freezer", -9),
  ];
}
