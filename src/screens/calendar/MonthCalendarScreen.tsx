import { useDeferredValue, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AddTaskButton } from "@/components/AddTaskButton";
import { MonthNavigation } from "@/components/calendar/MonthNavigation";
import { Card } from "@/components/Card";
import { ScreenHeader } from "@/components/ScreenHeader";
import {
  getDateInMonth,
  getYear,
  getYearMonth,
  type LocalDate,
  type YearMonth,
} from "@/domain/localDate";
import { getCalendarDate } from "@/domain/task";
import { useDateFormatter } from "@/format/DateFormatter";
import { useToday } from "@/state/runtimeHooks";
import { SCREEN_MARGIN } from "@/theme/layoutTokens";

import { MonthPager } from "./MonthPager";
import { useDayItems } from "./useDayItems";
import { FLOATING_CONTROLS_MARGIN } from "../common/floatingLayout";
import { TaskCalendarGrid } from "../common/TaskCalendarGrid";
import { useEditorNavigation } from "../common/useEditorNavigation";
import { useSavedTaskReveal } from "../common/useSavedTaskReveal";
import { VirtualizedTaskList } from "../common/VirtualizedTaskList";

/** Short, because each selected day replaces every rendered row. */
const DRAW_DISTANCE = 50;

export function MonthCalendarScreen(): ReactElement {
  const today = useToday();
  const { formatMonthName, formatShortDate } = useDateFormatter();
  const { openNewTask } = useEditorNavigation();
  // Null stands for today, so that the selection moves on at midnight.
  const [pickedDate, setPickedDate] = useState<LocalDate | null>(null);
  const selectedDate = pickedDate ?? today;
  const month = getYearMonth(selectedDate);
  // A new month draws its grid first, and the selected day's rows right after.
  const deferredDate = useDeferredValue(selectedDate);
  const items = useDayItems(getYearMonth(deferredDate) === month ? selectedDate : deferredDate);
  const savedTaskReveal = useSavedTaskReveal((task) => {
    const date = getCalendarDate(task);
    return date === null
      ? "Saved to “No date” in Tasks"
      : `Saved to ${formatShortDate(date, today)}`;
  });

  function selectDate(date: LocalDate): void {
    setPickedDate(date === today ? null : date);
  }

  function selectMonth(nextMonth: YearMonth): void {
    selectDate(nextMonth === getYearMonth(today) ? today : getDateInMonth(nextMonth, 1));
  }

  return (
    <>
      <ScreenHeader title={formatMonthName(selectedDate)} subtitle={String(getYear(selectedDate))}>
        <MonthNavigation
          month={month}
          onChangeMonth={selectMonth}
          onSelectToday={() => selectDate(today)}
        />
      </ScreenHeader>
      <VirtualizedTaskList
        items={items}
        collapsesOnToggle={false}
        drawDistance={DRAW_DISTANCE}
        revealRequest={savedTaskReveal}
        header={
          <Card style={styles.monthCard}>
            <MonthPager
              month={month}
              onChangeMonth={selectMonth}
              renderMonth={(pageMonth) => (
                <TaskCalendarGrid
                  month={pageMonth}
                  selectedDate={selectedDate}
                  onSelectDate={selectDate}
                />
              )}
            />
          </Card>
        }
      />
      <View style={styles.addButton}>
        <AddTaskButton onPress={() => openNewTask(selectedDate)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  monthCard: { marginHorizontal: SCREEN_MARGIN },
  addButton: { position: "absolute", bottom: FLOATING_CONTROLS_MARGIN, end: SCREEN_MARGIN },
});
