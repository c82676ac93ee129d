import { useFonts } from "expo-font";
import { useEffect, type ReactNode } from "react";
import { useStore } from "zustand";

import { ICON_FONT } from "@/components/Icon";
import { useRuntime } from "@/state/runtimeHooks";

import { LoadFailureScreen } from "../errors/LoadFailureScreen";

type LaunchGateProps = { children: ReactNode };

/** Keeps the splash screen up until `children` can render with their data, theme and icons. */
export function LaunchGate({ children }: LaunchGateProps): ReactNode {
  const { loadStore, services } = useRuntime();
  const loadState = useStore(loadStore);
  const [isFontLoaded, fontError] = useFonts(ICON_FONT);
  const isSettled = loadState.status !== "loading" && (isFontLoaded || fontError !== null);

  useEffect(() => {
    if (isSettled) {
      services.device.hideSplashScreen();
    }
  }, [isSettled, services]);

  if (!isSettled) {
    return null;
  }
  return loadState.status === "failed" ? <LoadFailureScreen error={loadState.error} /> : children;
}
