import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { ThemedText } from "@/components/ThemedText";
import { Touchable } from "@/components/Touchable";
import { centeredRow, MIN_TOUCH_SIZE, SCREEN_MARGIN, spacingScale } from "@/theme/layoutTokens";
import { COMPACT_FONT_SCALE } from "@/theme/textStyles";

type TaskFormHeaderProps = {
  title: string;
  canSave: boolean;
  onCancel: () => void;
  onSave: () => void;
};

export function TaskFormHeader({
  title,
  canSave,
  onCancel,
  onSave,
}: TaskFormHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Touchable onPress={onCancel} style={styles.button}>
        <ThemedText color="primary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          Cancel
        </ThemedText>
      </Touchable>
      <ThemedText
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </ThemedText>
      <Button
        label="Save"
        disabled={!canSave}
        onPress={onSave}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...centeredRow, padding: SCREEN_MARGIN, paddingBottom: spacingScale.md },
  button: { minWidth: 76, minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  title: { flex: 1, textAlign: "center" },
});
