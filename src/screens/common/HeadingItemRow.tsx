import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { ThemedText } from "@/components/ThemedText";
import { Touchable } from "@/components/Touchable";
import { formatCount } from "@/format/labels";
import { centeredRow, MIN_TOUCH_SIZE, SCREEN_MARGIN, spacingScale } from "@/theme/layoutTokens";

import type { HeadingItem } from "./listItems";

type HeadingItemRowProps = { item: HeadingItem; onToggle?: (key: string) => void };

export function HeadingItemRow({ item, onToggle }: HeadingItemRowProps): ReactElement {
  const { key, title, taskCount, isAlert, isExpanded } = item;
  const countLabel = formatCount(taskCount, "task");
  const accessibleName = `${title}, ${countLabel}`;
  const isCollapsible = isExpanded !== undefined;
  const text = (
    <>
      <ThemedText variant="heading" color={isAlert ? "error" : "textPrimary"} style={styles.title}>
        {title}
      </ThemedText>
      <ThemedText variant="callout" color="textSecondary" style={styles.count}>
        {taskCount > 0 && (isCollapsible ? taskCount : countLabel)}
      </ThemedText>
    </>
  );
  return !isCollapsible ? (
    <View accessible role="heading" aria-label={accessibleName} style={styles.heading}>
      {text}
    </View>
  ) : (
    <Touchable
      aria-label={accessibleName}
      aria-expanded={isExpanded}
      onPress={() => onToggle?.(key)}
      style={styles.heading}
    >
      {text}
      <Icon
        name={isExpanded ? "chevron-down" : "chevron-forward"}
        color="textSecondary"
        size="sm"
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: {
    ...centeredRow,
    gap: spacingScale.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: spacingScale.xs,
    paddingHorizontal: SCREEN_MARGIN + spacingScale.xs,
  },
  title: { flexShrink: 1 },
  count: { flexGrow: 1, fontWeight: "400" },
});
