import type { ReactElement, Ref } from "react";
import { Text, type TextProps } from "react-native";

import type { ColorName } from "@/theme/colorTokens";
import { textStyles, useTextColorStyles, type TextVariant } from "@/theme/textStyles";

type ThemedTextProps = TextProps & { ref?: Ref<Text>; variant?: TextVariant; color?: ColorName };

export function ThemedText({
  variant = "body",
  color = "textPrimary",
  style,
  ...textProps
}: ThemedTextProps): ReactElement {
  const colorStyles = useTextColorStyles();
  return <Text {...textProps} style={[textStyles[variant], colorStyles[color], style]} />;
}
