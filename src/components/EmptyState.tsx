import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles } from "@/theme/createThemedStyles";
import { centeredContent, createCircleStyle, spacingScale } from "@/theme/layoutTokens";

import { Button } from "./Button";
import { Icon, type GlyphName } from "./Icon";
import { ThemedText } from "./ThemedText";

export type EmptyStateProps = {
  icon: GlyphName;
  title?: string;
  message: string;
  /** The technical cause of an error. */
  detail?: string;
  action?: { label: string; onPress: () => void };
};

/** Stands in for missing content, and says what to do next. */
export function EmptyState({
  icon,
  title,
  message,
  detail,
  action,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.badge}>
        <Icon name={icon} color="primary" size="xxl" />
      </View>
      {title !== undefined && (
        <ThemedText role="heading" variant="title" style={styles.text}>
          {title}
        </ThemedText>
      )}
      <ThemedText color="textSecondary" style={styles.text}>
        {message}
      </ThemedText>
      {detail !== undefined && (
        <ThemedText selectable variant="caption" color="textSecondary" style={styles.text}>
          {detail}
        </ThemedText>
      )}
      {action && <Button label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const useStyles = createThemedStyles((colorTokens) => ({
  container: { ...centeredContent, flexGrow: 1, gap: spacingScale.lg, padding: spacingScale.xl },
  badge: { ...createCircleStyle(96), backgroundColor: colorTokens.primaryContainer },
  text: { maxWidth: "100%", textAlign: "center" },
}));
