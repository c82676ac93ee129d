import type { LocalDate } from "./localDate";
import {
  NO_REPEAT,
  taskFieldsSchema,
  type ReminderOffset,
  type Task,
  type TaskFields,
} from "./task";
import { normalizeNotes, normalizeTitle } from "./text";

/** The editor's values as entered: neither normalized nor validated. */
export type TaskDraft = TaskFields;
export type DraftErrors = Partial<Record<keyof TaskDraft, string>>;
export type DraftValidation = { fields: TaskFields | null; errors: DraftErrors };

const FIELD_NAMES = taskFieldsSchema.keyof().options;

const draftSchema = taskFieldsSchema.refine(
  ({ dueDate, repeatEndDate }) =>
    dueDate === null || repeatEndDate === null || repeatEndDate >= dueDate,
  { path: ["repeatEndDate"], message: "End date must be after due date" },
);

export function createDraft(title: string, dueDate: LocalDate): TaskDraft {
  return { title, notes: null, dueDate, dueTime: null, reminderOffsetMin: null, ...NO_REPEAT };
}

export function createDraftFromTask(task: Task): TaskDraft {
  return taskFieldsSchema.parse(task);
}

/** Applies `changes`, then sets or clears the fields that depend on them. */
export function updateDraft(
  draft: TaskDraft,
  changes: Partial<TaskDraft>,
  defaultReminderOffsetMin: ReminderOffset | null,
): TaskDraft {
  const updated = { ...draft, ...changes };
  if (updated.dueDate === null) {
    updated.dueTime = null;
    updated.repeatRule = "none";
  }
  if (updated.dueTime === null) {
    updated.reminderOffsetMin = null;
  } else if (draft.dueTime === null) {
    updated.reminderOffsetMin = defaultReminderOffsetMin;
  }
  return updated.repeatRule === "none" ? { ...updated, ...NO_REPEAT } : updated;
}

function normalizeDraft(draft: TaskDraft): TaskDraft {
  const notes = normalizeNotes(draft.notes ?? "");
  return { ...draft, title: normalizeTitle(draft.title), notes: notes === "" ? null : notes };
}

/** Returns the normalized `fields` of a valid draft, or one message for each invalid field. */
export function validateDraft(draft: TaskDraft): DraftValidation {
  const result = draftSchema.safeParse(normalizeDraft(draft));
  const issues = result.error?.issues ?? [];
  return {
    fields: result.data ?? null,
    errors: Object.fromEntries(issues.map(({ path, message }) => [String(path[0]), message])),
  };
}

export function hasDraftChanged(original: TaskDraft, draft: TaskDraft): boolean {
  const before = normalizeDraft(original);
  const after = normalizeDraft(draft);
  return FIELD_NAMES.some((fieldName) => before[fieldName] !== after[fieldName]);
}

export function hasRepeatChanged(original: TaskDraft, draft: TaskDraft): boolean {
  return (
    original.repeatRule !== draft.repeatRule ||
    original.repeatInterval !== draft.repeatInterval ||
    original.repeatEndDate !== draft.repeatEndDate
  );
}

/** Returns 0, which is out of range, for any `text` but a whole number. */
export function parseInterval(text: string): number {
  return /^\s*\d{1,9}\s*$/.test(text) ? Number(text) : 0;
}

export function getIntervalError(interval: number): string | undefined {
  return taskFieldsSchema.shape.repeatInterval.safeParse(interval).error?.issues[0]?.message;
}
