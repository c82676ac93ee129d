import type { ReminderOffset, RepeatFrequency } from "@/domain/task";

export const REPEAT_FREQUENCY_LABELS: Record<RepeatFrequency, string> = {
  none: "None",
  daily: "Daily",
  weekly: "Weekly",
  monthly: "Monthly",
};

export const REPEAT_UNITS = { daily: "day", weekly: "week", monthly: "month" } as const;

export function pluralizeNoun(noun: string, count: number): string {
  return count === 1 ? noun : `${noun}s`;
}

/** Returns, for example, "1 task" or "3 tasks". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${pluralizeNoun(noun, count)}`;
}

export function formatRepeat(frequency: RepeatFrequency, interval: number): string {
  return frequency === "none" || interval === 1
    ? REPEAT_FREQUENCY_LABELS[frequency]
    : `Every ${formatCount(interval, REPEAT_UNITS[frequency])}`;
}

export function formatReminderOffset(offset: ReminderOffset | null): string {
  if (offset === null) {
    return "None";
  }
  return offset === 0 ? "At due time" : `${offset} minutes before`;
}
