import { NO_REPEAT } from "./task";
import {
  createDraft,
  createDraftFromTask,
  getIntervalError,
  hasDraftChanged,
  hasRepeatChanged,
  parseInterval,
  updateDraft,
  validateDraft,
} from "./taskDraft";
import { buildTask } from "../../test/buildTask";
import { TODAY, UNUSUAL_TITLES } from "../../test/scenario";

const INTERVAL_ERROR = "Enter a number from 1 to 99";
const DATE_ERROR = "Choose a date from 1900 to 2999";

const NEW_DRAFT = createDraft("Buy milk", TODAY);
const FULL_DRAFT = {
  title: "Pill",
  notes: "With food",
  dueDate: TODAY,
  dueTime: "08:00",
  reminderOffsetMin: 15,
  repeatRule: "daily",
  repeatInterval: 2,
  repeatEndDate: "2027-02-01",
};

test("a new draft has only a title and a date", () => {
  expect(NEW_DRAFT).toEqual({
    title: "Buy milk",
    notes: null,
    dueDate: TODAY,
    dueTime: null,
    reminderOffsetMin: null,
    ...NO_REPEAT,
  });
});

test("the draft of a task has only its editable fields", () => {
  expect(createDraftFromTask(buildTask("Pill", FULL_DRAFT))).toEqual(FULL_DRAFT);
});

describe("updateDraft", () => {
  test.each([0, 30, null])("the first time applies the default reminder %s", (defaultOffset) => {
    expect(updateDraft(NEW_DRAFT, { dueTime: "09:00" }, defaultOffset)).toEqual({
      ...NEW_DRAFT,
      dueTime: "09:00",
      reminderOffsetMin: defaultOffset,
    });
  });

  test.each([15, null])("a change of time keeps the reminder %s", (reminderOffsetMin) => {
    const draft = { ...FULL_DRAFT, reminderOffsetMin };

    expect(updateDraft(draft, { dueTime: "09:00" }, 0)).toEqual({ ...draft, dueTime: "09:00" });
  });

  test.each([
    [{ dueTime: null }, { reminderOffsetMin: null }],
    [{ dueDate: null }, { dueTime: null, reminderOffsetMin: null, ...NO_REPEAT }],
    [{ repeatRule: "none" }, { repeatInterval: 1, repeatEndDate: null }],
  ])("%j clears the fields that depend on it", (changes, clearedFields) => {
    expect(updateDraft(FULL_DRAFT, changes, 0)).toEqual({
      ...FULL_DRAFT,
      ...changes,
      ...clearedFields,
    });
  });
});

describe("validateDraft", () => {
  test.each([
    ...UNUSUAL_TITLES.map((title) => [`the title ${title.slice(0, 12)}`, { title }]),
    ["notes of 2,000 emoji", { notes: "🥛".repeat(2000) }],
    ["an end on the due date", { repeatEndDate: TODAY }],
    ["the first and last supported dates", { dueDate: "1900-01-01", repeatEndDate: "2999-12-31" }],
    ["interval 99", { repeatInterval: 99 }],
  ])("accepts %s unchanged", (_description, changes) => {
    const draft = { ...FULL_DRAFT, ...changes };

    expect(validateDraft(draft)).toEqual({ fields: draft, errors: {} });
  });

  test.each([
    ["title", "empty", "", "Enter a title to save"],
    ["title", "blank", " \n\0\uD83E", "Enter a title to save"],
    ["title", "too long", "🥛".repeat(201), "Title can be up to 200 characters"],
    ["notes", "too long", "x".repeat(2001), "Notes can be up to 2,000 characters"],
    ["dueDate", "before 1900", "1899-12-31", DATE_ERROR],
    ["repeatEndDate", "after 2999", "3000-01-01", DATE_ERROR],
    ["repeatEndDate", "before dueDate", "2027-01-06", "End date must be after due date"],
    ["repeatInterval", "0", 0, INTERVAL_ERROR],
    ["repeatInterval", "100", 100, INTERVAL_ERROR],
    ["repeatInterval", "fractional", 1.5, INTERVAL_ERROR],
    ["repeatInterval", "NaN", NaN, INTERVAL_ERROR],
  ])("rejects %s when it is %s", (fieldName, _description, value, message) => {
    expect(validateDraft({ ...FULL_DRAFT, [fieldName]: value })).toEqual({
      fields: null,
      errors: { [fieldName]: message },
    });
  });

  test("reports every invalid field at once", () => {
    const { errors } = validateDraft({ ...FULL_DRAFT, title: "", repeatEndDate: "2027-01-06" });

    expect(Object.keys(errors)).toEqual(["title", "repeatEndDate"]);
  });

  test("normalizes text before it checks the length", () => {
    const title = "x".repeat(200);

    expect(validateDraft({ ...NEW_DRAFT, title: ` ${title}\0\n`, notes: "" }).fields).toEqual({
      ...NEW_DRAFT,
      title,
      notes: null,
    });
  });
});

describe("change detection", () => {
  test.each([
    [{ title: "Vitamin" }, false],
    [{ notes: null }, false],
    [{ dueDate: "2027-01-08" }, false],
    [{ dueTime: "09:00" }, false],
    [{ reminderOffsetMin: 0 }, false],
    [{ repeatRule: "weekly" }, true],
    [{ repeatInterval: 3 }, true],
    [{ repeatEndDate: null }, true],
  ])("%j is a change, and hasRepeatChanged is %s", (changes, isRepeatChange) => {
    const draft = { ...FULL_DRAFT, ...changes };

    expect(hasDraftChanged(FULL_DRAFT, draft)).toBe(true);
    expect(hasRepeatChanged(FULL_DRAFT, draft)).toBe(isRepeatChange);
  });

  test("a difference that normalization removes is not a change", () => {
    expect(hasDraftChanged(NEW_DRAFT, { ...NEW_DRAFT, title: "Buy milk ", notes: "" })).toBe(false);
  });
});

describe("interval input", () => {
  test.each([
    ["1", 1],
    [" 07 ", 7],
    ["99", 99],
  ])("%j is the valid interval %i", (text, expected) => {
    expect(parseInterval(text)).toBe(expected);
    expect(getIntervalError(expected)).toBeUndefined();
  });

  test.each(["", "0", "100", "-1", "1.5", "1e1", "0x10", "2 days"])("%j is an error", (text) => {
    expect(getIntervalError(parseInterval(text))).toBe(INTERVAL_ERROR);
  });
});
