import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, View, type Text } from "react-native";

import { useServices } from "@/services/Services";
import { SCREEN_MARGIN, spacingScale } from "@/theme/layoutTokens";
import { ENTER_TIMING } from "@/theme/motionTokens";

import { ThemedText } from "../ThemedText";

type BottomSheetProps = { title: string; description?: string; children: ReactNode };

/** The content of a sheet. Show it with `useSheetHost().openSheet`. */
export function BottomSheet({ title, description, children }: BottomSheetProps): ReactElement {
  const { device } = useServices();
  const titleRef = useRef<Text>(null);

  // A screen reader cannot focus the title until it is on the screen.
  useEffect(() => {
    const timerId = setTimeout(
      () => titleRef.current && device.focusElement(titleRef.current),
      ENTER_TIMING.duration,
    );
    return () => clearTimeout(timerId);
  }, [device]);

  return (
    <View role="dialog" aria-label={title} style={styles.dialog}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.header}>
          <ThemedText ref={titleRef} role="heading" variant="title">
            {title}
          </ThemedText>
          {description !== undefined && (
            <ThemedText color="textSecondary">{description}</ThemedText>
          )}
        </View>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  dialog: { flexShrink: 1 },
  content: { gap: spacingScale.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  header: { gap: spacingScale.xs, paddingHorizontal: spacingScale.xs },
});
