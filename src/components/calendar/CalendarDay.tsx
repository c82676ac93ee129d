import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { getDayOfMonth, isLocalDate, type LocalDate } from "@/domain/localDate";
import type { DayStatus } from "@/domain/projection";
import { useDateFormatter } from "@/format/DateFormatter";
import type { ColorName } from "@/theme/colorTokens";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { centeredContent, cornerRadii, createCircleStyle } from "@/theme/layoutTokens";
import { COMPACT_FONT_SCALE } from "@/theme/textStyles";

import { getSelectionProps } from "../selectionProps";
import { ThemedText } from "../ThemedText";
import { Touchable } from "../Touchable";

const STATUS_LABELS = { open: "open tasks", done: "all done" } as const;

type CalendarDayProps = {
  date: LocalDate;
  status: DayStatus | undefined;
  isInMonth: boolean;
  isToday: boolean;
  isSelected: boolean;
  onSelect: (date: LocalDate) => void;
};

function getTextColor({ isSelected, isToday, isInMonth }: CalendarDayProps): ColorName {
  if (isSelected) return "onPrimary";
  if (isToday) return "primary";
  return isInMonth ? "textPrimary" : "textSecondary";
}

export const CalendarDay = memo(function CalendarDay(props: CalendarDayProps): ReactElement {
  const { date, status, isInMonth, isToday, isSelected, onSelect } = props;
  const styles = useStyles();
  const { formatFullDate } = useDateFormatter();
  return (
    <Touchable
      testID={`calendar-day-${date}`}
      aria-label={`${formatFullDate(date)}, ${status ? STATUS_LABELS[status] : "no tasks"}`}
      accessibilityHint={isToday ? "Today" : undefined}
      {...getSelectionProps(isSelected)}
      disabled={!isLocalDate(date)}
      onPress={() => onSelect(date)}
      style={[styles.day, isToday && styles.today, isSelected && styles.selectedDay]}
    >
      <ThemedText
        variant={isInMonth ? "bodyStrong" : "body"}
        color={getTextColor(props)}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={!isInMonth && styles.adjacentMonthText}
      >
        {getDayOfMonth(date)}
      </ThemedText>
      <View
        style={[
          styles.dot,
          status && (isSelected ? styles.selectedHollowDot : styles.hollowDot),
          status === "open" && (isSelected ? styles.selectedFilledDot : styles.filledDot),
        ]}
      />
    </Touchable>
  );
});

const useStyles = createThemedStyles((colorTokens) => ({
  day: {
    ...centeredContent,
    flex: 1,
    gap: 2,
    minHeight: 48,
    borderRadius: cornerRadii.card,
    borderWidth: 1.5,
    borderColor: "transparent",
  },
  today: { borderColor: colorTokens.primary, backgroundColor: colorTokens.primaryContainer },
  selectedDay: { borderColor: colorTokens.primary, backgroundColor: colorTokens.primary },
  adjacentMonthText: { fontWeight: "300" },
  dot: { ...createCircleStyle(7), borderWidth: 1, borderColor: "transparent" },
  hollowDot: { borderColor: colorTokens.primary },
  filledDot: { backgroundColor: colorTokens.primary },
  selectedHollowDot: { borderColor: colorTokens.onPrimary },
  selectedFilledDot: { backgroundColor: colorTokens.onPrimary },
}));
