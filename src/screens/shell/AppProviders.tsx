import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { AppState } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { useStore } from "zustand";

import { DateFormatterContext } from "@/format/DateFormatter";
import { ServicesContext } from "@/services/Services";
import type { AppRuntime } from "@/state/AppRuntime";
import { RuntimeContext } from "@/state/runtimeHooks";

import { AppThemeProvider } from "./AppThemeProvider";

type AppProvidersProps = { runtime: AppRuntime; children: ReactNode };

/** Provides a started `runtime` and its parts to `children`. */
export function AppProviders({ runtime, children }: AppProvidersProps): ReactElement {
  const dateFormatter = useStore(runtime.region.store, (region) => region.dateFormatter);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") {
        runtime.handleForeground();
      }
    });
    return () => subscription.remove();
  }, [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <ServicesContext value={runtime.services}>
        <QueryClientProvider client={runtime.taskCache.queryClient}>
          <DateFormatterContext value={dateFormatter}>
            <GestureHandlerRootView>
              <KeyboardProvider>
                <AppThemeProvider>{children}</AppThemeProvider>
              </KeyboardProvider>
            </GestureHandlerRootView>
          </DateFormatterContext>
        </QueryClientProvider>
      </ServicesContext>
    </RuntimeContext>
  );
}
