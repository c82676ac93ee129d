import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { IconButton } from "@/components/IconButton";
import { BottomSheet } from "@/components/sheet/BottomSheet";
import { useSheetHost } from "@/components/sheet/SheetHost";
import { ThemedText } from "@/components/ThemedText";
import { useDateFormatter } from "@/format/DateFormatter";
import type { TimePickerRequest } from "@/services/DateTimePicker";
import { centeredRow, spacingScale } from "@/theme/layoutTokens";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { NumberGrid } from "./NumberGrid";

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

const formatTwoDigits = (value: number): string => String(value).padStart(2, "0");
const format12Hour = (hour: number): string => String(hour % 12 || 12);

export function TimePickerSheet({
  title,
  initialValue,
  uses24HourClock,
  onSelect,
}: TimePickerRequest): ReactElement {
  const { formatTime } = useDateFormatter();
  const { closeSheet } = useSheetHost();
  const [hour, setHour] = useState(Number(initialValue.slice(0, 2)));
  const [minute, setMinute] = useState(Number(initialValue.slice(3)));
  const time = `${formatTwoDigits(hour)}:${formatTwoDigits(minute)}`;
  const isAfternoon = hour >= 12;

  function confirmTime(): void {
    closeSheet();
    onSelect(time);
  }

  return (
    <BottomSheet title={title}>
      <View style={styles.summary}>
        <View style={centeredRow}>
          <IconButton
            label="Previous minute"
            icon="remove"
            onPress={() => setMinute((minute + 59) % 60)}
          />
          <ThemedText aria-live="polite" variant="title" color="primary">
            {formatTime(time)}
          </ThemedText>
          <IconButton label="Next minute" icon="add" onPress={() => setMinute((minute + 1) % 60)} />
        </View>
        {!uses24HourClock && (
          <View style={styles.periods}>
            <Chip label="AM" isSelected={!isAfternoon} onPress={() => setHour(hour % 12)} />
            <Chip label="PM" isSelected={isAfternoon} onPress={() => setHour((hour % 12) + 12)} />
          </View>
        )}
      </View>
      <NumberGrid
        title="Hour"
        values={uses24HourClock ? HOURS : HOURS.filter((value) => value >= 12 === isAfternoon)}
        selectedValue={hour}
        getLabel={uses24HourClock ? formatTwoDigits : format12Hour}
        onSelect={setHour}
      />
      <NumberGrid
        title="Minute"
        values={MINUTES}
        selectedValue={minute}
        getLabel={formatTwoDigits}
        onSelect={setMinute}
      />
      <Button label="Done" onPress={confirmTime} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  summary: { ...centeredRow, flexWrap: "wrap", justifyContent: "space-between" },
  periods: { flexDirection: "row", gap: spacingScale.xs },
});
