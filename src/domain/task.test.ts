import { createTaskValidator } from "./task";
import { BINS, DENTIST, MILK, NOW, PILL, RENT, TRAIN } from "../../test/scenario";

const isTask = createTaskValidator();

test.each([MILK, DENTIST, TRAIN, PILL, RENT, BINS])("the task validator accepts $title", (task) => {
  expect(isTask(task)).toBe(true);
});

test.each([
  ["an empty id", { ...MILK, id: "" }],
  ["an unknown status", { ...MILK, status: "archived" }],
  ["an unknown repeatRule", { ...PILL, repeatRule: "yearly" }],
  ["dueTime 24:00", { ...DENTIST, dueTime: "24:00" }],
  ["an unlisted reminderOffsetMin", { ...DENTIST, reminderOffsetMin: 10 }],
  ["repeatAnchorDay 32", { ...RENT, repeatAnchorDay: 32 }],
  ["a createdAt with no time", { ...MILK, createdAt: "2027-01-07" }],
  ["a createdAt on February 30", { ...MILK, createdAt: "2027-02-30T00:00:00.000Z" }],
  ["an open task with completedAt", { ...MILK, completedAt: NOW }],
  ["a done task without completedAt", { ...TRAIN, completedAt: null }],
  ["a done series head", { ...PILL, status: "done", completedAt: NOW }],
  ["a series head without dueDate", { ...BINS, dueDate: null }],
  ["a series head without seriesId", { ...BINS, seriesId: null }],
])("the task validator rejects %s", (_description, row) => {
  expect(isTask(row)).toBe(false);
});
