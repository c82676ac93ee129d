import type { ReactElement, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { createThemedStyles } from "@/theme/createThemedStyles";
import { textStyles } from "@/theme/textStyles";
import { useTheme } from "@/theme/useTheme";

type ThemedTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

export function ThemedTextInput({
  style,
  submitBehavior,
  ...inputProps
}: ThemedTextInputProps): ReactElement {
  const styles = useStyles();
  const { colorScheme, colorTokens } = useTheme();
  return (
    <TextInput
      {...inputProps}
      submitBehavior={submitBehavior}
      // react-native-web reads only this predecessor of `submitBehavior`.
      blurOnSubmit={submitBehavior && submitBehavior === "blurAndSubmit"}
      keyboardAppearance={colorScheme}
      placeholderTextColor={colorTokens.textSecondary}
      cursorColor={colorTokens.primary}
      selectionHandleColor={colorTokens.primary}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles((colorTokens) => ({
  // A line height would push single-line text off center on iOS.
  input: { padding: 0, fontSize: textStyles.body.fontSize, color: colorTokens.textPrimary },
}));
