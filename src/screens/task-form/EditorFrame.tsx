import { useEffect, type ReactElement, type ReactNode } from "react";

import { SheetHost } from "@/components/sheet/SheetHost";
import { useRuntime } from "@/state/runtimeHooks";

type EditorFrameProps = { children: ReactNode };

/** Registers the editor as open, which a link can also cause, and hosts its sheets. */
export function EditorFrame({ children }: EditorFrameProps): ReactElement {
  const { editing } = useRuntime();
  useEffect(() => {
    editing.acquireEditor();
    return () => editing.releaseEditor();
  }, [editing]);
  return <SheetHost>{children}</SheetHost>;
}
