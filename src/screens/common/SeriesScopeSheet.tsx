import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { BottomSheet } from "@/components/sheet/BottomSheet";
import { useSheetHost } from "@/components/sheet/SheetHost";
import { ThemedText } from "@/components/ThemedText";
import { Touchable } from "@/components/Touchable";
import type { SeriesScope } from "@/domain/commands";
import type { LocalDate } from "@/domain/localDate";
import { useDateFormatter } from "@/format/DateFormatter";
import { useToday } from "@/state/runtimeHooks";
import { spacingScale } from "@/theme/layoutTokens";

const ACTIONS = {
  save: { title: "Save repeating task", color: "primary" },
  delete: { title: "Delete repeating task", color: "error" },
} as const;

type SeriesScopeSheetProps = {
  action: keyof typeof ACTIONS;
  /** The date of the occurrence that the action starts from. */
  date: LocalDate;
  /** A projected occurrence is not stored, so it cannot change on its own. */
  isProjected?: boolean;
  hasRepeatChanged?: boolean;
  onSelect: (scope: SeriesScope) => void;
};

export function SeriesScopeSheet({
  action,
  date,
  isProjected = false,
  hasRepeatChanged = false,
  onSelect,
}: SeriesScopeSheetProps): ReactElement {
  const { closeSheet } = useSheetHost();
  const dateLabel = useDateFormatter().formatShortDate(date, useToday());
  const { title, color } = ACTIONS[action];

  function renderOption(scope: SeriesScope, label: string, description: string): ReactElement {
    const isDisabled = scope === "occurrence" && hasRepeatChanged;
    return (
      <Touchable
        aria-label={label}
        accessibilityHint={description}
        disabled={isDisabled}
        showsDisabledReason
        onPress={() => {
          closeSheet();
          onSelect(scope);
        }}
        style={styles.option}
      >
        <ThemedText
          variant={isDisabled ? "body" : "heading"}
          color={isDisabled ? "textSecondary" : color}
        >
          {label}
        </ThemedText>
        <ThemedText variant="caption" color="textSecondary">
          {description}
        </ThemedText>
      </Touchable>
    );
  }

  const occurrenceDescription = hasRepeatChanged
    ? "Not available, because you changed how this task repeats"
    : `Only ${dateLabel}`;
  return (
    <BottomSheet title={title}>
      <Card>
        {!isProjected && renderOption("occurrence", "This occurrence", occurrenceDescription)}
        {renderOption("future", "All future", `${dateLabel} and every repeat after it`)}
      </Card>
      <Button variant="secondary" label="Cancel" onPress={closeSheet} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  option: { paddingHorizontal: spacingScale.lg, paddingVertical: spacingScale.md },
});
