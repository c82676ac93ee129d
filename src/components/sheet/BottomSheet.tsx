import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { SCREEN_MARGIN, spacingScale } from "@/theme/layoutTokens";

import { ThemedText } from "../ThemedText";
import { useAnnouncement } from "../useAnnouncement";

type BottomSheetProps = { title: string; description?: string; children: ReactNode };

/** The content of a sheet. Show it with `useSheetHost().openSheet`. */
export function BottomSheet({ title, description, children }: BottomSheetProps): ReactElement {
  useAnnouncement(title);
  return (
    <View role="dialog" aria-label={title} style={styles.dialog}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.header}>
          <ThemedText role="heading" variant="title">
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
