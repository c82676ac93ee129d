import type { LegendListRef } from "@legendapp/list/react-native";
import { useEffectEvent, useLayoutEffect, type RefObject } from "react";

import { OVERLAY_CLEARANCE } from "./floatingLayout";
import type { ListItem } from "./listItems";

export type RevealRequest = {
  itemKey: string;
  /** "start" puts the item at the top. "nearest" scrolls only if the item is out of view. */
  alignment: "start" | "nearest";
  onEnd: (isInList: boolean) => void;
};

/** Scrolls the item of `request` into view, once for each request. */
export function useItemReveal(
  listRef: RefObject<LegendListRef | null>,
  items: readonly ListItem[],
  request: RevealRequest | null,
): void {
  const revealItem = useEffectEvent(({ itemKey, alignment, onEnd }: RevealRequest) => {
    const index = items.findIndex((item) => item.key === itemKey);
    onEnd(index !== -1);
    if (index === -1) {
      return;
    }
    const target = { index, animated: false };
    if (alignment === "start") {
      void listRef.current?.scrollToIndex(target);
    } else {
      void listRef.current?.scrollIndexIntoView({
        ...target,
        viewportMargin: { end: OVERLAY_CLEARANCE },
      });
    }
  });

  useLayoutEffect(() => {
    if (request !== null) {
      revealItem(request);
    }
  }, [request]);
}
