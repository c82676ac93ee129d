import type { AccessibilityState } from "react-native";

type SelectionProps = { accessibilityState: AccessibilityState; "aria-pressed": boolean };

/** Reports a button as selected. Phones read the first prop, and browsers the second. */
export function getSelectionProps(isSelected: boolean): SelectionProps {
  return { accessibilityState: { selected: isSelected }, "aria-pressed": isSelected };
}
