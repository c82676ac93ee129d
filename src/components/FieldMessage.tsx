import type { ReactElement } from "react";
import type { StyleProp, TextStyle } from "react-native";

import { ThemedText } from "./ThemedText";
import { useAnnouncement } from "./useAnnouncement";

type FieldMessageProps = {
  message: string;
  color?: "error" | "warning" | "textSecondary";
  style?: StyleProp<TextStyle>;
};

/** An error or a hint beside a form field. Screen readers announce it. */
export function FieldMessage({ message, color = "error", style }: FieldMessageProps): ReactElement {
  useAnnouncement(message);
  return (
    <ThemedText
      role={color === "error" ? "alert" : undefined}
      accessibilityLiveRegion="polite"
      variant="caption"
      color={color}
      style={style}
    >
      {message}
    </ThemedText>
  );
}
