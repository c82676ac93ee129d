import { taskSchema } from "./task";
import { BINS, DENTIST, MILK, NOW, PILL, RENT, TRAIN } from "../../test/scenario";

test.each([MILK, DENTIST, TRAIN, PILL, RENT, BINS])("taskSchema accepts $title", (task) => {
  expect(taskSchema.parse(task)).toEqual(task);
});

test.each([
  ["an empty id", { ...MILK, id: "" }],
  ["an unknown status", { ...MILK, status: "archived" }],
  ["an unknown repeatRule", { ...PILL, repeatRule: "yearly" }],
  ["dueTime 24:00", { ...DENTIST, dueTime: "24:00" }],
  ["an unlisted reminderOffsetMin", { ...DENTIST, reminderOffsetMin: 10 }],
  ["repeatAnchorDay 32", { ...RENT, repeatAnchorDay: 32 }],
  ["a createdAt with no time", { ...MILK, createdAt: "2027-01-07" }],
  ["an open task with completedAt", { ...MILK, completedAt: NOW }],
  ["a done task without completedAt", { ...TRAIN, completedAt: null }],
  ["a done series head", { ...PILL, status: "done", completedAt: NOW }],
  ["a series head without dueDate", { ...BINS, dueDate: null }],
  ["a series head without seriesId", { ...BINS, seriesId: null }],
])("taskSchema rejects %s", (_description, row) => {
  expect(taskSchema.safeParse(row).success).toBe(false);
});
