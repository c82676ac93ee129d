import type { ReactElement } from "react";

import { CalendarGrid } from "@/components/calendar/CalendarGrid";
import { getGridRange } from "@/domain/calendarGrid";
import type { LocalDate, YearMonth } from "@/domain/localDate";
import { getDayStatuses } from "@/domain/projection";
import { useDoneDates, useOpenTasks } from "@/state/queryHooks";
import { useSetting, useToday } from "@/state/runtimeHooks";

type TaskCalendarGridProps = {
  month: YearMonth;
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
};

/** One month with its dots. It reads and projects only the dates that it shows. */
export function TaskCalendarGrid({
  month,
  selectedDate,
  onSelectDate,
}: TaskCalendarGridProps): ReactElement {
  const today = useToday();
  const weekStart = useSetting("weekStart");
  const openTasks = useOpenTasks();
  const range = getGridRange(month, weekStart);
  const doneDates = useDoneDates(range);
  return (
    <CalendarGrid
      month={month}
      weekStart={weekStart}
      today={today}
      selectedDate={selectedDate}
      dayStatuses={getDayStatuses(openTasks, doneDates, range, today)}
      onSelectDate={onSelectDate}
    />
  );
}
