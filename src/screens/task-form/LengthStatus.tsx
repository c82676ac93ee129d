import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { FieldMessage } from "@/components/FieldMessage";
import { ThemedText } from "@/components/ThemedText";
import { countCodePoints } from "@/domain/text";
import { spacingScale } from "@/theme/layoutTokens";

const COUNTER_THRESHOLD = 0.9;

type LengthStatusProps = { text: string; maxLength: number; error: string | undefined };

/** Shows a text field's error, and a character counter once `text` nears `maxLength`. */
export function LengthStatus({ text, maxLength, error }: LengthStatusProps): ReactElement {
  const length = countCodePoints(text);
  // An empty field is how a new task starts, so its message is a hint.
  const color = length > maxLength ? "error" : "textSecondary";
  return (
    <View style={styles.status}>
      {error !== undefined && <FieldMessage message={error} color={color} style={styles.message} />}
      {length >= maxLength * COUNTER_THRESHOLD && (
        <ThemedText variant="caption" color={color}>
          {`${length}/${maxLength}`}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: "row", justifyContent: "flex-end", gap: spacingScale.sm },
  message: { flex: 1 },
});
