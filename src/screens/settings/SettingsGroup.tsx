import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { ThemedText } from "@/components/ThemedText";
import { spacingScale } from "@/theme/layoutTokens";

type SettingsGroupProps = { title: string; children: ReactNode };

export function SettingsGroup({ title, children }: SettingsGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      <ThemedText role="heading" variant="captionStrong" color="primary" style={styles.title}>
        {title}
      </ThemedText>
      <Card>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacingScale.sm },
  title: { paddingHorizontal: spacingScale.xs, fontWeight: "700" },
});
