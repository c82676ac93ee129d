import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { listGridWeeks } from "@/domain/calendarGrid";
import { getYearMonth, type LocalDate, type WeekStart, type YearMonth } from "@/domain/localDate";
import type { DayStatus } from "@/domain/projection";
import { useDateFormatter } from "@/format/DateFormatter";
import { spacingScale } from "@/theme/layoutTokens";
import { COMPACT_FONT_SCALE } from "@/theme/textStyles";

import { CalendarDay } from "./CalendarDay";
import { ThemedText } from "../ThemedText";

type CalendarGridProps = {
  month: YearMonth;
  weekStart: WeekStart;
  today: LocalDate;
  selectedDate: LocalDate;
  dayStatuses: ReadonlyMap<LocalDate, DayStatus>;
  onSelectDate: (date: LocalDate) => void;
};

export function CalendarGrid({
  month,
  weekStart,
  today,
  selectedDate,
  dayStatuses,
  onSelectDate,
}: CalendarGridProps): ReactElement {
  const { formatWeekdayName } = useDateFormatter();
  const weeks = listGridWeeks(month, weekStart);
  // Cells are keyed by position, so a change of month updates them instead of remounting them.
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date, dayIndex) => (
          <ThemedText
            key={dayIndex}
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.weekdayName}
          >
            {formatWeekdayName(date)}
          </ThemedText>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, dayIndex) => (
            <CalendarDay
              key={dayIndex}
              date={date}
              status={dayStatuses.get(date)}
              isInMonth={getYearMonth(date) === month}
              isToday={date === today}
              isSelected={date === selectedDate}
              onSelect={onSelectDate}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { padding: spacingScale.xs },
  week: { flexDirection: "row" },
  weekdayName: { flex: 1, paddingVertical: spacingScale.sm, textAlign: "center" },
});
