import { buildTask } from "./buildTask";

/** Tests start on Thursday, January 7, 2027 at 07:00 in Europe/London, with weeks from Monday. */
export const NOW = "2027-01-07T07:00:00.000Z";
export const TODAY = "2027-01-07";

export const MILK = buildTask("Buy milk", { dueDate: TODAY });
export const DENTIST = buildTask("Call the dentist", {
  dueDate: TODAY,
  dueTime: "14:30",
  reminderOffsetMin: 15,
});
export const TRAIN = buildTask("Book the train", {
  dueDate: TODAY,
  completedAt: "2027-01-07T06:00:00.000Z",
});
export const PILL = buildTask("Pill", {
  dueDate: TODAY,
  dueTime: "08:00",
  reminderOffsetMin: 0,
  repeatRule: "daily",
});
export const RENT = buildTask("Rent", { dueDate: "2027-01-31", repeatRule: "monthly" });
export const BINS = buildTask("Bins", {
  dueDate: "2027-01-05",
  repeatRule: "weekly",
  repeatInterval: 2,
});

export const UNUSUAL_TITLES = [
  "x".repeat(200),
  "🥛".repeat(200),
  "شراء الحليب من المتجر",
  "<b>'; --",
  "100% a&b=c?%20",
];
