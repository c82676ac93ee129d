import type { ErrorBoundaryProps } from "expo-router";
import { useEffect, type ReactElement } from "react";

import { useRuntime } from "@/state/runtimeHooks";

import { MessageScreen } from "./MessageScreen";

/** The root error boundary's screen. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const runtime = useRuntime();
  useEffect(() => runtime.services.device.hideSplashScreen(), [runtime]);
  return (
    <MessageScreen
      icon="alert-circle-outline"
      title="Something went wrong"
      message="Your saved tasks are still on this device."
      detail={error.message}
      // A failed read stays in the cache, and would throw again, until the cache is reloaded.
      action={{ label: "Try again", onPress: () => void runtime.load().then(retry) }}
    />
  );
}
