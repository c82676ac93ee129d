import { IconButton } from "@/components/IconButton";
import { ThemedText } from "@/components/ThemedText";
import { Touchable } from "@/components/Touchable";
import { COLOR_TOKENS } from "@/theme/colorTokens";
import { centeredRow, cornerRadii, FLOATING_SHADOW, spacingScale } from "@/theme/layoutTokens";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { FakeNotifier } from "../test/FakeNotifier";

type NotificationBannersProps = { notifier: FakeNotifier };

/** Shows each delivered notification until it is tapped or dismissed. */
export function NotificationBanners({ notifier }: NotificationBannersProps): ReactElement {
  const delivered = useStore(
    notifier.store,
    useShallow((state) => state.delivered),
  );
  return (
    <View style={styles.stack}>
      {delivered.map(({ id, taskId, title, body }) => (
        <View key={id} style={styles.banner}>
          <Touchable
            aria-label={`Notification: ${title}, ${body}`}
            onPress={() => notifier.simulateTap(taskId)}
            style={styles.content}
          >
            <ThemedText variant="heading" color="onPrimary" numberOfLines={1}>
              {title}
            </ThemedText>
            <ThemedText variant="caption" color="onPrimary">
              {body}
            </ThemedText>
          </Touchable>
          <IconButton
            label="Dismiss notification"
            icon="close"
            iconColor="onPrimary"
            onPress={() => void notifier.dismissDelivered(taskId)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: "absolute",
    top: spacingScale.sm,
    insetInline: spacingScale.sm,
    gap: spacingScale.xs,
  },
  banner: {
    ...centeredRow,
    paddingEnd: spacingScale.sm,
    borderRadius: cornerRadii.sheet,
    backgroundColor: COLOR_TOKENS.light.primary,
    boxShadow: FLOATING_SHADOW,
  },
  content: { flex: 1, paddingHorizontal: spacingScale.lg, paddingVertical: spacingScale.md },
});
