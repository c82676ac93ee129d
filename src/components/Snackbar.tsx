import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { createThemedStyles } from "@/theme/createThemedStyles";
import { centeredContent, centeredRow, cornerRadii, spacingScale } from "@/theme/layoutTokens";

import { ThemedText } from "./ThemedText";
import { Touchable } from "./Touchable";
import { useAnnouncement } from "./useAnnouncement";
import { usePresence } from "./usePresence";

export const SNACKBAR_HEIGHT = 48;
const SLIDE_DISTANCE = spacingScale.sm;

type SnackbarProps = {
  /** Null hides the snackbar. */
  message: string | null;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

export function Snackbar({ message, isError = false, action }: SnackbarProps): ReactElement {
  const styles = useStyles();
  const { displayedValue: displayedMessage, progress } = usePresence(message);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));
  useAnnouncement(message);

  // The live region stays mounted, because screen readers announce only changes to its content.
  return (
    <View role={isError ? "alert" : "status"} aria-live="polite" collapsable={false}>
      {displayedMessage !== null && (
        <Animated.View aria-hidden={message === null} style={[styles.snackbar, animatedStyle]}>
          <ThemedText variant="callout" color="background" style={styles.message}>
            {displayedMessage}
          </ThemedText>
          {action && (
            <Touchable disabled={message === null} onPress={action.onPress} style={styles.action}>
              <ThemedText variant="heading" color="background">
                {action.label}
              </ThemedText>
            </Touchable>
          )}
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colorTokens) => ({
  snackbar: {
    ...centeredRow,
    minHeight: SNACKBAR_HEIGHT,
    marginTop: spacingScale.sm,
    borderRadius: cornerRadii.card,
    backgroundColor: colorTokens.textPrimary,
  },
  message: { flex: 1, paddingHorizontal: spacingScale.lg, paddingVertical: spacingScale.sm },
  action: { ...centeredContent, alignSelf: "stretch", paddingHorizontal: spacingScale.lg },
}));
