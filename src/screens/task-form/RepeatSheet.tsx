import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { FieldMessage } from "@/components/FieldMessage";
import { BottomSheet } from "@/components/sheet/BottomSheet";
import { OptionList } from "@/components/sheet/OptionList";
import { useSheetHost } from "@/components/sheet/SheetHost";
import { REPEAT_FREQUENCIES, type RepeatFrequency } from "@/domain/task";
import { getIntervalError, parseInterval } from "@/domain/taskDraft";
import { REPEAT_FREQUENCY_LABELS, REPEAT_UNITS } from "@/format/labels";
import { spacingScale } from "@/theme/layoutTokens";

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
      {frequency !== "none" && (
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

const styles = StyleSheet.create({ error: { paddingHorizontal: spacingScale.lg } });
