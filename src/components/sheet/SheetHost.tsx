import { useState, type ReactElement, type ReactNode } from "react";
import { Keyboard } from "react-native";

import { createRequiredContext } from "@/services/createRequiredContext";

import { InertView } from "./InertView";
import { SheetOverlay } from "./SheetOverlay";
import { usePresence } from "../usePresence";

type SheetControls = {
  /** Shows `sheet`, a `BottomSheet` element, in place of any open one. Its props stay as given. */
  openSheet: (sheet: ReactElement) => void;
  closeSheet: () => void;
};

const [SheetHostContext, useSheetHost] = createRequiredContext<SheetControls>("SheetHostContext");
export { useSheetHost };

type SheetHostProps = { children: ReactNode };

/**
 * Draws bottom sheets above `children`. The tabs and the editor each have a host: on iOS, a view at
 * the root draws beneath a modal screen, and React Native's `Modal` races that screen's dismissal.
 */
export function SheetHost({ children }: SheetHostProps): ReactElement {
  const [{ sheet, sheetKey }, setState] = useState<{
    sheet: ReactElement | null;
    sheetKey: number;
  }>({
    sheet: null,
    sheetKey: 0,
  });
  const [controls] = useState<SheetControls>({
    openSheet: (nextSheet) => {
      Keyboard.dismiss();
      setState((state) => ({ sheet: nextSheet, sheetKey: state.sheetKey + 1 }));
    },
    closeSheet: () => setState((state) => ({ ...state, sheet: null })),
  });
  const { displayedValue: displayedSheet, progress } = usePresence(sheet);

  return (
    <SheetHostContext value={controls}>
      <InertView isInert={sheet !== null}>{children}</InertView>
      {displayedSheet && (
        <SheetOverlay
          key={sheetKey}
          isOpen={sheet !== null}
          progress={progress}
          onClose={controls.closeSheet}
        >
          {displayedSheet}
        </SheetOverlay>
      )}
    </SheetHostContext>
  );
}
