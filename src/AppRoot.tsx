import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";

import { AppProviders } from "@/screens/shell/AppProviders";
import type { AppRuntime } from "@/state/AppRuntime";

const routeContext = require.context("./app");

type AppRootProps = { runtime: AppRuntime };

export function AppRoot({ runtime }: AppRootProps): ReactElement {
  return (
    <AppProviders runtime={runtime}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
