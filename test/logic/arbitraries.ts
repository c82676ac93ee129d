import fc from "fast-check";

import { NO_REPEAT, type Task, type TaskFields } from "@/domain/task";

import { buildTask } from "../buildTask";
import { offsetDate } from "./temporalOracle";

/** Every property runs with this seed, so a failure is reproducible. */
export const SEED = 20270107;

export function createDateArbitrary(start: string, end: string): fc.Arbitrary<string> {
  const dayCount = (Date.parse(end) - Date.parse(start)) / 86_400_000;
  return fc.nat(dayCount).map((days) => offsetDate(start, days));
}

export const dateArbitrary = createDateArbitrary("1900-01-01", "2999-12-31");

export const timeArbitrary = fc
  .tuple(fc.nat(23), fc.nat(59))
  .map((parts) => parts.map((part) => String(part).padStart(2, "0")).join(":"));

export const weekStartArbitrary = fc.constantFrom(0, 1);

/** Generates valid editor values, undated or due from 5 days before `today` to 25 days after. */
export function createFieldsArbitrary(today: string): fc.Arbitrary<TaskFields> {
  return fc
    .record({
      title: fc.constantFrom("Stretch", "Water the plants", "🥛", "<b>'; --"),
      notes: fc.constantFrom(null, "First line\nSecond line"),
      dueDate: fc.option(createDateArbitrary(offsetDate(today, -5), offsetDate(today, 25))),
      dueTime: fc.option(timeArbitrary),
      reminderOffsetMin: fc.constantFrom(0, 5, 15, 30, 60, null),
      repeatRule: fc.constantFrom("none", "daily", "weekly", "monthly"),
      repeatInterval: fc.integer({ min: 1, max: 3 }),
      seriesDayCount: fc.option(fc.nat(70), { freq: 2 }),
    })
    .map(({ seriesDayCount, ...fields }) => {
      const { dueDate, repeatRule } = fields;
      const dueTime = dueDate && fields.dueTime;
      const repeatFields =
        dueDate === null || repeatRule === "none"
          ? NO_REPEAT
          : { repeatEndDate: seriesDayCount === null ? null : offsetDate(dueDate, seriesDayCount) };
      const reminderOffsetMin = dueTime && fields.reminderOffsetMin;
      return { ...fields, ...repeatFields, dueTime, reminderOffsetMin };
    });
}

export function createOpenTasksArbitrary(today: string, maxLength: number): fc.Arbitrary<Task[]> {
  return fc
    .array(createFieldsArbitrary(today), { maxLength, size: "max" })
    .map((fieldsList) => fieldsList.map((fields, index) => buildTask(`Task ${index}`, fields)));
}
