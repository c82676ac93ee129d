import type { ReactElement } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { ThemedText } from "@/components/ThemedText";
import { ThemedTextInput } from "@/components/ThemedTextInput";
import { MAX_REPEAT_INTERVAL } from "@/domain/task";
import { parseInterval } from "@/domain/taskDraft";
import { pluralizeNoun } from "@/format/labels";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { centeredRow, cornerRadii, MIN_TOUCH_SIZE, spacingScale } from "@/theme/layoutTokens";

type IntervalStepperProps = { text: string; unit: string; onChangeText: (text: string) => void };

export function IntervalStepper({ text, unit, onChangeText }: IntervalStepperProps): ReactElement {
  const styles = useStyles();
  const interval = parseInterval(text);

  function stepInterval(step: number): void {
    onChangeText(String(Math.min(MAX_REPEAT_INTERVAL, interval + step)));
  }

  return (
    <View style={styles.stepper}>
      <ThemedText>Every</ThemedText>
      <IconButton
        label="Decrease interval"
        icon="remove"
        iconColor="primary"
        disabled={interval <= 1}
        onPress={() => stepInterval(-1)}
        style={styles.button}
      />
      <ThemedTextInput
        aria-label="Repeat interval"
        inputMode="numeric"
        selectTextOnFocus
        value={text}
        onChangeText={onChangeText}
        style={styles.input}
      />
      <IconButton
        label="Increase interval"
        icon="add"
        iconColor="primary"
        disabled={interval >= MAX_REPEAT_INTERVAL}
        onPress={() => stepInterval(1)}
        style={styles.button}
      />
      <ThemedText>{pluralizeNoun(unit, interval)}</ThemedText>
    </View>
  );
}

const useStyles = createThemedStyles((colorTokens) => ({
  stepper: {
    ...centeredRow,
    flexWrap: "wrap",
    gap: spacingScale.sm,
    paddingStart: spacingScale.lg,
  },
  button: { backgroundColor: colorTokens.primaryContainer },
  input: {
    width: 52,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: cornerRadii.card,
    borderWidth: 1,
    borderColor: colorTokens.outline,
    backgroundColor: colorTokens.surfaceVariant,
    fontWeight: "700",
    textAlign: "center",
  },
}));
