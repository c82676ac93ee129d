import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useEffectEvent, type RefObject } from "react";

import { OVERLAY_CLEARANCE } from "./floatingLayout";
import type { ListItem } from "./listItems";

export type RevealRequest = {
  itemKey: string;
  /** "start" puts the item at the top. "nearest" scrolls only if the item is out of view. */
  alignment: "start" | "nearest";
  onEnd: (isInList: boolean) => void;
};

function isItemInView(list: FlashListRef<ListItem>, index: number): boolean {
  const layout = list.getLayout(index);
  if (layout === undefined) {
    return false;
  }
  const top = layout.y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
  return top >= 0 && top + layout.height <= list.getWindowSize().height - OVERLAY_CLEARANCE;
}

/** Scrolls the item of `request` into view, once for each request. */
export function useItemReveal(
  listRef: RefObject<FlashListRef<ListItem> | null>,
  items: readonly ListItem[],
  request: RevealRequest | null,
): void {
  const revealItem = useEffectEvent(({ itemKey, alignment, onEnd }: RevealRequest) => {
    const list = listRef.current;
    const index = items.findIndex((item) => item.key === itemKey);
    if (list !== null && index !== -1 && (alignment === "start" || !isItemInView(list, index))) {
      void list.scrollToIndex({ index, viewPosition: alignment === "start" ? 0 : 0.3 });
    }
    onEnd(index !== -1);
  });

  useEffect(() => {
    if (request !== null) {
      revealItem(request);
    }
  }, [request]);
}
