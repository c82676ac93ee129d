import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { FieldMessage } from "@/components/FieldMessage";
import { BottomSheet } from "@/components/sheet/BottomSheet";
import { OptionList } from "@/components/sheet/OptionList";
import { useSheetHost } from "@/components/sheet/SheetHost";
import { ThemedText } from "@/components/ThemedText";
import { REPEAT_FREQUENCIES, type RepeatFrequency } from "@/domain/task";
import { getIntervalError, parseInterval } from "@/domain/taskDraft";
import { REPEAT_FREQUENCY_LABELS, REPEAT_UNITS } from "@/format/labels";
import { MIN_TOUCH_SIZE, spacingScale } from "@/theme/layoutTokens";

import { IntervalStepper } from "./IntervalStepper";
import type { DraftChangeHandler } from "./useTaskDraft";

type RepeatSheetProps = {
  initialFrequency: RepeatFrequency;
  initialInterval: number;
  onChange: DraftChangeHandler;
};

/** Applies each change to the form at once, so that closing the sheet in any way keeps it. */
export function RepeatSheet({
  initialFrequency,
  initialInterval,
  onChange,
}: RepeatSheetProps): ReactElement {
  const { closeSheet } = useSheetHost();
  const [frequency, setFrequency] = useState(initialFrequency);
  const [intervalText, setIntervalText] = useState(String(initialInterval));
  const intervalError = getIntervalError(parseInterval(intervalText));

  function changeRepeat(repeatRule: RepeatFrequency, text: string): void {
    setFrequency(repeatRule);
    setIntervalText(text);
    onChange({ repeatRule, repeatInterval: parseInterval(text) });
  }

  return (
    <BottomSheet title="Repeat">
      <OptionList
        values={REPEAT_FREQUENCIES}
        selectedValue={frequency}
        getLabel={(value) => REPEAT_FREQUENCY_LABELS[value]}
        onSelect={(value) => changeRepeat(value, intervalText)}
      />
      {frequency === "none" ? (
        <View style={styles.hint}>
          <ThemedText color="textSecondary">This task happens once.</ThemedText>
        </View>
      ) : (
        <>
          <IntervalStepper
            text={intervalText}
            unit={REPEAT_UNITS[frequency]}
            onChangeText={(text) => changeRepeat(frequency, text)}
          />
          {intervalError !== undefined && (
            <FieldMessage message={intervalError} style={styles.error} />
          )}
        </>
      )}
      <Button label="Done" onPress={closeSheet} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // As tall as the stepper, so that the options stay in place when it appears.
  hint: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center", paddingHorizontal: spacingScale.lg },
  error: { paddingHorizontal: spacingScale.lg },
});
