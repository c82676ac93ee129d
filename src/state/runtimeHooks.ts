import { useStore } from "zustand";

import type { LocalDate } from "@/domain/localDate";
import type { LocalDateTime } from "@/domain/localTime";
import type { Settings } from "@/domain/settings";
import { createRequiredContext } from "@/services/createRequiredContext";
import type { NotificationPermission } from "@/services/Notifier";

import type { AppRuntime } from "./AppRuntime";

export const [RuntimeContext, useRuntime] = createRequiredContext<AppRuntime>("RuntimeContext");

/** Updates every minute. Prefer `useToday` where the date is enough. */
export function useNow(): LocalDateTime {
  return useStore(useRuntime().clock.store);
}

export function useToday(): LocalDate {
  return useStore(useRuntime().clock.store, (now) => now.date);
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useRuntime().settings.store, (settings) => settings[key]);
}

export function useNotificationPermission(): NotificationPermission | null {
  return useStore(useRuntime().permission.store);
}
