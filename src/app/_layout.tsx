import type { ReactElement } from "react";

import { LaunchGate } from "@/screens/shell/LaunchGate";
import { RootStack } from "@/screens/shell/RootStack";

export { CrashScreen as ErrorBoundary } from "@/screens/errors/CrashScreen";

/** Puts the tabs beneath an editor that a link opens. */
export const unstable_settings = { anchor: "(tabs)" };

export default function RootRoute(): ReactElement {
  return (
    <LaunchGate>
      <RootStack />
    </LaunchGate>
  );
}
