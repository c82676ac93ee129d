import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles } from "@/theme/createThemedStyles";
import { centeredRow, cornerRadii, MIN_TOUCH_SIZE, spacingScale } from "@/theme/layoutTokens";

import { Icon, type GlyphName } from "./Icon";
import { getSelectionProps } from "./selectionProps";
import { ThemedText } from "./ThemedText";
import { Touchable } from "./Touchable";

type ChipProps = {
  label: string;
  icon?: GlyphName;
  role?: "button" | "switch";
  isSelected: boolean;
  onPress: () => void;
};

export function Chip({
  label,
  icon,
  role = "button",
  isSelected,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? "primary" : "textSecondary";
  const stateProps =
    role === "switch" ? { "aria-checked": isSelected } : getSelectionProps(isSelected);
  return (
    <Touchable
      role={role}
      aria-label={label}
      {...stateProps}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} color={color} size="sm" />}
        <ThemedText variant="captionStrong" color={color}>
          {label}
        </ThemedText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colorTokens) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  chip: {
    ...centeredRow,
    gap: spacingScale.xs,
    paddingHorizontal: spacingScale.md,
    paddingVertical: spacingScale.sm,
    borderRadius: cornerRadii.pill,
    borderWidth: 1,
    borderColor: colorTokens.outline,
    backgroundColor: colorTokens.surface,
  },
  selectedChip: { borderColor: colorTokens.primary, backgroundColor: colorTokens.primaryContainer },
}));
