import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles } from "@/theme/createThemedStyles";
import { centeredContent, createCircleStyle } from "@/theme/layoutTokens";

import { Icon } from "../Icon";
import { Touchable } from "../Touchable";

type TaskCheckboxProps = {
  label: string;
  isChecked: boolean;
  isProjected: boolean;
  onPress: () => void;
};

export function TaskCheckbox({
  label,
  isChecked,
  isProjected,
  onPress,
}: TaskCheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={isProjected ? "Opens the repeating task" : undefined}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.circle, isProjected && styles.projected, isChecked && styles.checked]}>
        {isChecked && <Icon name="checkmark" color="onPrimary" size="sm" />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colorTokens) => ({
  target: { ...centeredContent, width: 52 },
  circle: { ...createCircleStyle(26), borderWidth: 1.5, borderColor: colorTokens.primary },
  projected: { borderStyle: "dashed" },
  checked: { backgroundColor: colorTokens.primary },
}));
