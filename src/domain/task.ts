import { z } from "zod/v3";

import { isLocalDate, type LocalDate } from "./localDate";
import { LOCAL_TIME_PATTERN, toLocalDate } from "./localTime";
import { memoize } from "./memoize";
import { isWithinLength } from "./text";

export const MAX_TITLE_LENGTH = 200;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_REPEAT_INTERVAL = 99;
export const REPEAT_FREQUENCIES = ["none", "daily", "weekly", "monthly"] as const;
export const REMINDER_OFFSETS = [0, 5, 15, 30, 60] as const;

export type RepeatFrequency = (typeof REPEAT_FREQUENCIES)[number];
/** Minutes before the due time. */
export type ReminderOffset = (typeof REMINDER_OFFSETS)[number];

export const reminderOffsetSchema = z.custom<ReminderOffset>((value) =>
  REMINDER_OFFSETS.some((offset) => offset === value),
);
// `z.string().datetime()` compiles this pattern on every call.
export const instantSchema = z.string().regex(z.datetimeRegex({}));
const localDateSchema = z.string().refine(isLocalDate, "Choose a date from 1900 to 2999");
const INTERVAL_MESSAGE = `Enter a number from 1 to ${MAX_REPEAT_INTERVAL}`;

/** The fields that the user edits. The editor and stored rows share these rules. */
export const taskFieldsSchema = z.object({
  title: z
    .string()
    .min(1, "Enter a title to save")
    .refine(
      (title) => isWithinLength(title, MAX_TITLE_LENGTH),
      "Title can be up to 200 characters",
    ),
  notes: z
    .string()
    .refine(
      (notes) => isWithinLength(notes, MAX_NOTES_LENGTH),
      "Notes can be up to 2,000 characters",
    )
    .nullable(),
  dueDate: localDateSchema.nullable(),
  dueTime: z.string().regex(LOCAL_TIME_PATTERN).nullable(),
  repeatRule: z.enum(REPEAT_FREQUENCIES),
  repeatInterval: z
    .number({ message: INTERVAL_MESSAGE })
    .int(INTERVAL_MESSAGE)
    .min(1, INTERVAL_MESSAGE)
    .max(MAX_REPEAT_INTERVAL, INTERVAL_MESSAGE),
  repeatEndDate: localDateSchema.nullable(),
  reminderOffsetMin: reminderOffsetSchema.nullable(),
});

const taskSchema = taskFieldsSchema.extend({
  id: z.string().min(1),
  /** The day of month that a monthly series returns to after a shorter month. */
  repeatAnchorDay: z.number().int().min(1).max(31).nullable(),
  status: z.enum(["open", "done"]),
  completedAt: instantSchema.nullable(),
  seriesId: z.string().min(1).nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type TaskFields = z.infer<typeof taskFieldsSchema>;
export type Task = z.infer<typeof taskSchema>;

/** The one open task of a series that carries its repeat rule. */
export type SeriesHead = Task & {
  repeatRule: Exclude<RepeatFrequency, "none">;
  dueDate: LocalDate;
  seriesId: string;
};

export const NO_REPEAT = { repeatRule: "none", repeatInterval: 1, repeatEndDate: null } as const;

function hasConsistentFields({
  status,
  completedAt,
  repeatRule,
  dueDate,
  seriesId,
}: Task): boolean {
  const canBeSeriesHead = status === "open" && dueDate !== null && seriesId !== null;
  return (
    (status === "done") === (completedAt !== null) && (repeatRule === "none" || canBeSeriesHead)
  );
}

/**
 * Returns a validator for the rows of one read. Most values recur from row to row, so it parses
 * each distinct value of a field once, which is about three times faster than parsing each row.
 */
export function createTaskValidator(): (row: Record<string, unknown>) => row is Task {
  const fieldValidators = Object.entries(taskSchema.shape).map(([fieldName, fieldSchema]) => ({
    fieldName,
    isValid: memoize((value: unknown) => fieldSchema.safeParse(value).success),
  }));
  return (row): row is Task =>
    fieldValidators.every(({ fieldName, isValid }) => isValid(row[fieldName])) &&
    hasConsistentFields(row as Task);
}

export function isSeriesHead(task: Task): task is SeriesHead {
  return task.repeatRule !== "none";
}

/** Returns the date that the calendar shows `task` on, or null for an open task with no date. */
export function getCalendarDate(task: Task): LocalDate | null {
  return task.dueDate ?? (task.completedAt === null ? null : toLocalDate(task.completedAt));
}
