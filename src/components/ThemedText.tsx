import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import type { ColorName } from "@/theme/colorTokens";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { textStyles, type TextVariant } from "@/theme/textStyles";

type ThemedTextProps = TextProps & { variant?: TextVariant; color?: ColorName };

export function ThemedText({
  variant = "body",
  color = "textPrimary",
  style,
  ...textProps
}: ThemedTextProps): ReactElement {
  const colorStyles = useColorStyles();
  return <Text {...textProps} style={[textStyles[variant], colorStyles[color], style]} />;
}

const useColorStyles = createThemedStyles((colorTokens) =>
  Object.fromEntries(Object.entries(colorTokens).map(([name, color]) => [name, { color }])),
);
