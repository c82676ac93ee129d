import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ThemedText } from "@/components/ThemedText";
import { useServices } from "@/services/Services";
import { centeredRow, SCREEN_MARGIN, spacingScale } from "@/theme/layoutTokens";

import { AppearanceSettings } from "./AppearanceSettings";
import { ReminderSettings } from "./ReminderSettings";
import { TaskListSettings } from "./TaskListSettings";

export function SettingsScreen(): ReactElement {
  const { device } = useServices();
  return (
    <>
      <ScreenHeader title="Settings" />
      <ScrollView contentContainerStyle={styles.content}>
        <AppearanceSettings />
        <ReminderSettings />
        <TaskListSettings />
        <View style={styles.about}>
          <Icon name="lock-closed-outline" color="textSecondary" size="xs" />
          <ThemedText variant="caption" color="textSecondary" style={styles.aboutText}>
            {`Dayleaf ${device.appVersion} · All your data stays on this device.`}
          </ThemedText>
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacingScale.lg,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: spacingScale.xl,
  },
  about: { ...centeredRow, justifyContent: "center", gap: spacingScale.xs },
  aboutText: { flexShrink: 1 },
});
