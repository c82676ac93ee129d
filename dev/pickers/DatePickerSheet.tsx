import { MonthNavigation } from "@/components/calendar/MonthNavigation";
import { BottomSheet } from "@/components/sheet/BottomSheet";
import { useSheetHost } from "@/components/sheet/SheetHost";
import { ThemedText } from "@/components/ThemedText";
import { getDateInMonth, getYear, getYearMonth, type LocalDate } from "@/domain/localDate";
import { useDateFormatter } from "@/format/DateFormatter";
import { TaskCalendarGrid } from "@/screens/common/TaskCalendarGrid";
import type { DatePickerRequest } from "@/services/DateTimePicker";
import { useToday } from "@/state/runtimeHooks";
import { centeredRow, spacingScale } from "@/theme/layoutTokens";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

/** The height of a six-week grid. It keeps the arrows in place from one month to the next. */
const GRID_HEIGHT = 330;

export function DatePickerSheet({
  title,
  initialValue,
  onSelect,
}: DatePickerRequest): ReactElement {
  const today = useToday();
  const { formatMonthName } = useDateFormatter();
  const { closeSheet } = useSheetHost();
  const [month, setMonth] = useState(getYearMonth(initialValue));
  const firstDate = getDateInMonth(month, 1);

  function selectDate(date: LocalDate): void {
    closeSheet();
    onSelect(date);
  }

  return (
    <BottomSheet title={title}>
      <View style={centeredRow}>
        <ThemedText aria-live="polite" variant="heading" style={styles.month}>
          {`${formatMonthName(firstDate)} ${getYear(firstDate)}`}
        </ThemedText>
        <MonthNavigation
          month={month}
          onChangeMonth={setMonth}
          onSelectToday={() => setMonth(getYearMonth(today))}
        />
      </View>
      <View style={styles.grid}>
        <TaskCalendarGrid month={month} selectedDate={initialValue} onSelectDate={selectDate} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  month: { flex: 1, paddingStart: spacingScale.xs },
  grid: { minHeight: GRID_HEIGHT, marginHorizontal: -spacingScale.md },
});
