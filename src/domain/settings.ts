import { z } from "zod/v3";

import type { WeekStart } from "./localDate";
import { reminderOffsetSchema } from "./task";

export const COMPLETED_VISIBLE_DAYS = 7;

export const settingsSchema = z.object({
  theme: z.enum(["system", "light", "dark"]),
  weekStart: z.union([z.literal(0), z.literal(1)]),
  defaultReminderOffsetMin: reminderOffsetSchema.nullable(),
  showNoDate: z.boolean(),
  showLater: z.boolean(),
  completedVisibleDays: z.literal(COMPLETED_VISIBLE_DAYS),
});

export type Settings = z.infer<typeof settingsSchema>;
export type ThemePreference = Settings["theme"];

export function getDefaultSettings(weekStart: WeekStart): Settings {
  return {
    theme: "system",
    weekStart,
    defaultReminderOffsetMin: 0,
    showNoDate: true,
    showLater: true,
    completedVisibleDays: COMPLETED_VISIBLE_DAYS,
  };
}
