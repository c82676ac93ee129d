import type { LegendListRef } from "@legendapp/list/react-native";
import { useEffectEvent, useLayoutEffect, useState, type RefObject } from "react";

import { OVERLAY_CLEARANCE } from "./floatingLayout";
import type { ListItem } from "./listItems";

export type RevealRequest = {
  itemKey: string;
  /** "start" puts the item at the top. "nearest" scrolls only if the item is out of view. */
  alignment: "start" | "nearest";
  onHandled: (isInList: boolean) => void;
};

/** Scrolls the item of `request` into view, once for each request. Returns true until it is there. */
export function useItemReveal(
  listRef: RefObject<LegendListRef | null>,
  items: readonly ListItem[],
  request: RevealRequest | null,
): boolean {
  const [isScrolling, setIsScrolling] = useState(false);

  const revealItem = useEffectEvent(async ({ itemKey, alignment, onHandled }: RevealRequest) => {
    const list = listRef.current;
    const index = items.findIndex((item) => item.key === itemKey);
    onHandled(index !== -1);
    if (list === null || index === -1) {
      return;
    }
    const target = { index, animated: false };
    setIsScrolling(true);
    await (alignment === "start"
      ? list.scrollToIndex(target)
      : list.scrollIndexIntoView({ ...target, viewportMargin: { end: OVERLAY_CLEARANCE } }));
    setIsScrolling(false);
  });

  useLayoutEffect(() => {
    if (request !== null) {
      void revealItem(request);
    }
  }, [request]);

  return request !== null || isScrolling;
}
