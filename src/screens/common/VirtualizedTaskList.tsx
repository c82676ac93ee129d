import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { useScrollToTop } from "expo-router";
import { useRef, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useStore } from "zustand";

import { ThemedText } from "@/components/ThemedText";
import { useServices } from "@/services/Services";
import { useHeldValue } from "@/state/useHeldValue";
import { FLOATING_BUTTON_SIZE, SCREEN_MARGIN, spacingScale } from "@/theme/layoutTokens";

import { OVERLAY_CLEARANCE } from "./floatingLayout";
import { HeadingItemRow } from "./HeadingItemRow";
import { areItemsEqual, type ListItem } from "./listItems";
import { RowTransitions } from "./RowTransitions";
import { TaskItemRow } from "./TaskItemRow";
import { useItemReveal, type RevealRequest } from "./useItemReveal";
import { useTaskActions } from "./useTaskActions";

const ESTIMATED_ITEM_HEIGHT = 64;

type VirtualizedTaskListProps = {
  items: readonly ListItem[];
  /** Whether a checked or unchecked task leaves its section. */
  collapsesOnToggle: boolean;
  revealRequest: RevealRequest | null;
  /** How far beyond the viewport rows are rendered ahead of scrolling. */
  drawDistance: number;
  header?: ReactElement;
  emptyState?: ReactElement;
  onToggleSection?: (key: string) => void;
};

/** The list that the Tasks and Calendar tabs share, with all of its rows' behavior. */
export function VirtualizedTaskList({
  items,
  collapsesOnToggle,
  revealRequest,
  drawDistance,
  header,
  emptyState,
  onToggleSection,
}: VirtualizedTaskListProps): ReactElement {
  const { device } = useServices();
  const listRef = useRef<LegendListRef>(null);
  const [transitions] = useState(() => new RowTransitions());
  const actions = useTaskActions(transitions, collapsesOnToggle);
  const isHeld = useStore(transitions.store, (transitionsById) => transitionsById.size > 0);
  const displayedItems = useHeldValue(items, isHeld);
  const isRevealing = useItemReveal(listRef, displayedItems, isHeld ? null : revealRequest);
  useScrollToTop(listRef);

  function renderItem({ item }: { item: ListItem }): ReactElement {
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

  if (displayedItems.length === 0) {
    return <ScrollView contentContainerStyle={styles.content}>{emptyState}</ScrollView>;
  }
  return (
    <LegendList
      ref={listRef}
      data={displayedItems}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      itemsAreEqual={areItemsEqual}
      recycleItems
      // A jump renders only the rows that it shows.
      drawDistance={isRevealing ? 0 : drawDistance}
      estimatedItemSize={ESTIMATED_ITEM_HEIGHT}
      {...device.listKeyboardProps}
      ListHeaderComponent={header}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { flexGrow: 1, paddingBottom: OVERLAY_CLEARANCE },
  message: {
    paddingStart: SCREEN_MARGIN + spacingScale.xs,
    paddingEnd: SCREEN_MARGIN + FLOATING_BUTTON_SIZE,
    paddingVertical: spacingScale.sm,
  },
});
