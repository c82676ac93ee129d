import type { ReactElement } from "react";

import { createThemedStyles } from "@/theme/createThemedStyles";
import { createCircleStyle, FLOATING_BUTTON_SIZE, FLOATING_SHADOW } from "@/theme/layoutTokens";

import { IconButton } from "./IconButton";

type AddTaskButtonProps = { onPress: () => void };

export function AddTaskButton({ onPress }: AddTaskButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <IconButton
      label="Add task"
      icon="add"
      iconColor="onPrimary"
      iconSize="xl"
      onPress={onPress}
      style={styles.button}
    />
  );
}

const useStyles = createThemedStyles((colorTokens) => ({
  button: {
    ...createCircleStyle(FLOATING_BUTTON_SIZE),
    backgroundColor: colorTokens.primary,
    boxShadow: FLOATING_SHADOW,
  },
}));
