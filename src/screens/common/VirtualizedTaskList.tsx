import { FlashList, type FlashListRef, type ListRenderItemInfo } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { useRef, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { ThemedText } from "@/components/ThemedText";
import { SCREEN_MARGIN, spacingScale } from "@/theme/layoutTokens";

import { OVERLAY_CLEARANCE } from "./floatingLayout";
import { HeadingItemRow } from "./HeadingItemRow";
import type { ListItem } from "./listItems";
import { RowTransitions } from "./RowTransitions";
import { TaskItemRow } from "./TaskItemRow";
import { useHeldValue } from "./useHeldValue";
import { useItemReveal, type RevealRequest } from "./useItemReveal";
import { useTaskActions } from "./useTaskActions";

// By default FlashList anchors the first visible row, which hides a new section above it.
const NO_SCROLL_ANCHOR = { disabled: true };
const DRAW_DISTANCE = 250;

type VirtualizedTaskListProps = {
  items: readonly ListItem[];
  /** Whether a checked or unchecked task leaves its section. */
  collapsesOnToggle: boolean;
  revealRequest: RevealRequest | null;
  header?: ReactElement;
  emptyState?: ReactElement;
  onToggleSection?: (key: string) => void;
};

/** The list that the Tasks and Calendar tabs share, with all of its rows' behavior. */
export function VirtualizedTaskList({
  items,
  collapsesOnToggle,
  revealRequest,
  header,
  emptyState,
  onToggleSection,
}: VirtualizedTaskListProps): ReactElement {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const [transitions] = useState(() => new RowTransitions());
  const actions = useTaskActions(transitions, collapsesOnToggle);
  const isHeld = useStore(transitions.store, (transitionsById) => transitionsById.size > 0);
  const displayedItems = useHeldValue(items, isHeld);
  useItemReveal(listRef, displayedItems, isHeld ? null : revealRequest);
  useScrollToTop(listRef);

  function renderItem({ item }: ListRenderItemInfo<ListItem>): ReactElement {
    switch (item.type) {
      case "task":
        return <TaskItemRow item={item} transitions={transitions} actions={actions} />;
      case "heading":
        return <HeadingItemRow item={item} onToggle={onToggleSection} />;
      case "message":
        return (
          <ThemedText color="textSecondary" style={styles.message}>
            {item.message}
          </ThemedText>
        );
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={displayedItems}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: OVERLAY_CLEARANCE },
  message: { paddingHorizontal: SCREEN_MARGIN + spacingScale.xs, paddingVertical: spacingScale.sm },
});
