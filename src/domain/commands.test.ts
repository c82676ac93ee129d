import {
  buildCompletionChangeSet,
  buildCreationChangeSet,
  buildDeletionChangeSet,
  buildEditChangeSet,
  buildReopenChangeSet,
  buildTruncationChangeSet,
} from "./commands";
import { NO_REPEAT } from "./task";
import { buildFields } from "../../test/logic/builders";
import { IdSequence } from "../../test/logic/IdSequence";
import { toInstant } from "../../test/logic/temporalOracle";
import { BINS, DENTIST, MILK, PILL, RENT, TODAY, TRAIN } from "../../test/scenario";

const LOCAL_NOW = toInstant(`${TODAY}T07:00`);
const NO_CHANGE = { before: [], after: [] };
const NO_RECURRENCE = { ...NO_REPEAT, repeatAnchorDay: null };
const UPDATED = { updatedAt: LOCAL_NOW };
const CREATED = { ...UPDATED, id: "id-1", createdAt: LOCAL_NOW };
const COMPLETED = { ...UPDATED, status: "done", completedAt: LOCAL_NOW };

const CLAMPED_RENT = { ...RENT, dueDate: "2027-02-28" };
const LAST_PILL = { ...PILL, repeatEndDate: TODAY };
const REOPENED_PILL = { ...PILL, ...NO_RECURRENCE };

function createContext(now = LOCAL_NOW) {
  return { now, generateId: new IdSequence().generateId };
}

describe("creation", () => {
  test("adds an open task outside any series", () => {
    expect(buildCreationChangeSet(buildFields(DENTIST), createContext())).toEqual({
      before: [],
      after: [{ ...DENTIST, ...CREATED }],
    });
  });

  test("starts a monthly series anchored to its day of month", () => {
    const { after } = buildCreationChangeSet(buildFields(RENT), createContext());

    expect(after).toEqual([{ ...RENT, ...CREATED, seriesId: "id-2", repeatAnchorDay: 31 }]);
  });
});

describe("completion", () => {
  test("moves the repeat fields, time and reminder to a successor in the same series", () => {
    const { before, after } = buildCompletionChangeSet(PILL, createContext());

    expect(before).toEqual([PILL]);
    expect(after).toEqual([
      { ...PILL, ...NO_RECURRENCE, ...COMPLETED },
      { ...PILL, ...CREATED, dueDate: "2027-01-08" },
    ]);
  });

  test.each([
    ["late", BINS, "2027-01-22T07:00", "2027-02-02"],
    ["late, on a series date", BINS, "2027-01-19T00:00", "2027-02-02"],
    ["late, just before a series date", BINS, "2027-01-18T23:59", "2027-01-19"],
    ["years late", RENT, "2032-02-01T07:00", "2032-02-29"],
    ["early", RENT, "2027-01-30T07:00", "2027-02-28"],
    ["months early", RENT, "2026-10-01T07:00", "2027-02-28"],
    ["on a clamped date", CLAMPED_RENT, "2027-02-28T07:00", "2027-03-31"],
  ])("%s, takes the first series date after today", (_description, task, now, expected) => {
    const [, successor] = buildCompletionChangeSet(task, createContext(toInstant(now))).after;

    expect(successor.dueDate).toBe(expected);
  });

  test.each([
    ["a non-repeating task", MILK],
    ["the last occurrence", LAST_PILL],
    ["a reopened occurrence", REOPENED_PILL],
    ["a series with no date after today", { ...LAST_PILL, dueDate: "2027-01-01" }],
  ])("gives %s no successor", (_description, task) => {
    const { after } = buildCompletionChangeSet(task, createContext());

    expect(after).toEqual([{ ...task, ...NO_RECURRENCE, ...COMPLETED }]);
  });

  test("does not change a done task", () => {
    expect(buildCompletionChangeSet(TRAIN, createContext())).toEqual(NO_CHANGE);
  });
});

describe("reopening", () => {
  test("makes a done occurrence a single open task that keeps its seriesId", () => {
    const donePill = { ...REOPENED_PILL, status: "done", completedAt: TRAIN.completedAt };

    expect(buildReopenChangeSet(donePill, createContext())).toEqual({
      before: [donePill],
      after: [{ ...REOPENED_PILL, ...UPDATED }],
    });
  });

  test("does not change an open task", () => {
    expect(buildReopenChangeSet(MILK, createContext())).toEqual(NO_CHANGE);
  });
});

describe("editing", () => {
  function applyEdit(task, changes, scope) {
    return buildEditChangeSet(task, buildFields(task, changes), scope, createContext()).after;
  }

  test.each([
    ["a non-repeating task", "occurrence", MILK],
    ["a non-repeating task", "future", MILK],
    ["a done task", "future", TRAIN],
    ["a reopened occurrence", "occurrence", REOPENED_PILL],
    ["a series head", "future", CLAMPED_RENT],
  ])("%s with scope %s changes only the edited fields", (_description, scope, task) => {
    const changes = { title: "Edited", notes: "Added" };

    expect(applyEdit(task, changes, scope)).toEqual([{ ...task, ...changes, ...UPDATED }]);
  });

  test("one occurrence detaches it, and the series continues with the previous values", () => {
    const changes = { title: "Bins and glass", dueDate: "2027-01-08" };

    expect(applyEdit(BINS, changes, "occurrence")).toEqual([
      { ...BINS, ...changes, ...NO_RECURRENCE, ...UPDATED, seriesId: null },
      { ...BINS, ...CREATED, dueDate: "2027-01-19" },
    ]);
  });

  test("the last occurrence leaves no successor", () => {
    expect(applyEdit(LAST_PILL, { title: "Last" }, "occurrence")).toMatchObject([
      { id: PILL.id, repeatRule: "none" },
    ]);
  });

  test.each([
    [{ repeatInterval: 2 }, 31],
    [{ repeatEndDate: "2027-12-31" }, 31],
    [{ dueDate: "2027-02-27" }, 27],
    [{ repeatRule: "weekly" }, null],
  ])("a clamped monthly series with %j gives repeatAnchorDay %s", (changes, repeatAnchorDay) => {
    expect(applyEdit(CLAMPED_RENT, changes, "future")).toEqual([
      { ...CLAMPED_RENT, ...changes, ...UPDATED, repeatAnchorDay },
    ]);
  });

  test("a series to repeat None makes it a non-repeating task", () => {
    expect(applyEdit(RENT, NO_REPEAT, "future")).toEqual([
      { ...RENT, ...NO_RECURRENCE, ...UPDATED, seriesId: null },
    ]);
  });

  test.each([
    ["a non-repeating task", MILK],
    ["a reopened occurrence", REOPENED_PILL],
  ])("%s to repeat starts a new series", (_description, task) => {
    expect(applyEdit(task, { repeatRule: "monthly" }, "future")).toEqual([
      { ...task, ...UPDATED, repeatRule: "monthly", repeatAnchorDay: 7, seriesId: "id-1" },
    ]);
  });

  test("a done task cannot give it a repeat", () => {
    expect(applyEdit(TRAIN, { repeatRule: "daily" }, "future")).toEqual([{ ...TRAIN, ...UPDATED }]);
  });
});

describe("deletion", () => {
  test("of one occurrence advances to the first series date, even a past one", () => {
    const overduePill = { ...PILL, dueDate: "2027-01-01" };

    expect(buildDeletionChangeSet(overduePill, "occurrence", createContext())).toEqual({
      before: [overduePill],
      after: [{ ...PILL, ...CREATED, dueDate: "2027-01-02" }],
    });
  });

  test.each([
    ["all future occurrences", PILL, "future"],
    ["the last occurrence", LAST_PILL, "occurrence"],
    ["a reopened occurrence", REOPENED_PILL, "occurrence"],
    ["a done task", TRAIN, "occurrence"],
  ])("of %s leaves no successor", (_description, task, scope) => {
    expect(buildDeletionChangeSet(task, scope, createContext())).toEqual({
      before: [task],
      after: [],
    });
  });
});

describe("truncation", () => {
  test.each([
    ["2027-01-08", TODAY],
    ["2027-03-01", "2027-02-28"],
  ])("from %s ends the series on %s", (date, repeatEndDate) => {
    expect(buildTruncationChangeSet(PILL, date, createContext())).toEqual({
      before: [PILL],
      after: [{ ...PILL, ...UPDATED, repeatEndDate }],
    });
  });

  test.each([
    ["a series that ends earlier", LAST_PILL],
    ["a non-repeating task", MILK],
  ])("does not change %s", (_description, task) => {
    expect(buildTruncationChangeSet(task, "2027-03-01", createContext())).toEqual(NO_CHANGE);
  });
});
