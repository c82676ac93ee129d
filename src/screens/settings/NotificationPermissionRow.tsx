import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { ValueRow } from "@/components/ValueRow";
import type { NotificationPermission } from "@/services/Notifier";
import { useNotificationPermission, useRuntime } from "@/state/runtimeHooks";
import { spacingScale } from "@/theme/layoutTokens";

const PERMISSION_LABELS: Record<NotificationPermission, string> = {
  granted: "On",
  denied: "Off",
  undetermined: "Not set up",
};

export function NotificationPermissionRow(): ReactElement {
  const runtime = useRuntime();
  const permission = useNotificationPermission() ?? "undetermined";

  function changePermission(): void {
    if (permission === "undetermined") {
      runtime.permission.request();
    } else {
      runtime.services.device.openSystemSettings().catch(() => {
        runtime.notices.show({ message: "Couldn't open system settings.", tone: "error" });
      });
    }
  }

  return (
    <>
      <ValueRow
        icon="notifications-outline"
        label="Notifications"
        value={PERMISSION_LABELS[permission]}
        onPress={changePermission}
      />
      {permission !== "granted" && (
        <Button
          variant="secondary"
          label={permission === "denied" ? "Open system settings" : "Allow notifications"}
          onPress={changePermission}
          style={styles.button}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: spacingScale.md, marginBottom: spacingScale.md },
});
