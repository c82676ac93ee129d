import type { ReactElement } from "react";

import type { ColorName } from "@/theme/colorTokens";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { centeredContent, cornerRadii, MIN_TOUCH_SIZE, spacingScale } from "@/theme/layoutTokens";

import { ThemedText } from "./ThemedText";
import { Touchable, type TouchableProps } from "./Touchable";

const LABEL_COLORS = {
  primary: "onPrimary",
  secondary: "primary",
  destructive: "onError",
} as const satisfies Record<string, ColorName>;

type ButtonProps = TouchableProps & {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  maxFontSizeMultiplier?: number;
};

export function Button({
  label,
  variant = "primary",
  maxFontSizeMultiplier,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...touchableProps} style={[styles.button, styles[variant], style]}>
      <ThemedText
        variant="heading"
        color={LABEL_COLORS[variant]}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colorTokens) => ({
  button: {
    ...centeredContent,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacingScale.lg + spacingScale.xs,
    paddingVertical: spacingScale.sm,
    borderRadius: cornerRadii.pill,
  },
  primary: { backgroundColor: colorTokens.primary },
  secondary: { backgroundColor: colorTokens.primaryContainer },
  destructive: { backgroundColor: colorTokens.error },
  label: { textAlign: "center" },
}));
