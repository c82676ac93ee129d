import type { ReactElement } from "react";

import { NewerSchemaError } from "@/services/Repository";
import { useRuntime } from "@/state/runtimeHooks";

import { MessageScreen } from "./MessageScreen";

type LoadFailureScreenProps = { error: unknown };

export function LoadFailureScreen({ error }: LoadFailureScreenProps): ReactElement {
  const runtime = useRuntime();
  return (
    <MessageScreen
      icon="file-tray-full-outline"
      title="Couldn't open your tasks"
      message={
        error instanceof NewerSchemaError
          ? "They were saved by a newer version of Dayleaf. Update the app to open them."
          : "Nothing has been deleted. If your phone's storage is full, free some space first."
      }
      detail={error instanceof Error ? error.message : String(error)}
      action={{ label: "Try again", onPress: () => void runtime.load() }}
    />
  );
}
