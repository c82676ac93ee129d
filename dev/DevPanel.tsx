import { Button } from "@/components/Button";
import { OptionList } from "@/components/sheet/OptionList";
import { ThemedText } from "@/components/ThemedText";
import { toLocalDate } from "@/domain/localTime";
import { formatCount } from "@/format/labels";
import { COLOR_TOKENS } from "@/theme/colorTokens";
import { cornerRadii, spacingScale } from "@/theme/layoutTokens";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import type { DevControls } from "./devControls";
import { buildSampleTasks } from "./sampleTasks";
import type { FakeNotifier } from "../test/FakeNotifier";

const PERMISSIONS = ["undetermined", "granted", "denied"] as const;

type DevPanelProps = { devControls: DevControls; notifier: FakeNotifier };

export function DevPanel({ devControls, notifier }: DevPanelProps): ReactElement {
  const { permission, pending } = useStore(notifier.store);
  return (
    <View role="complementary" aria-label="Dev panel" style={styles.panel}>
      <ThemedText variant="title">Dev panel</ThemedText>
      <Button
        label="Load sample data"
        onPress={() => void devControls.seedTasks(buildSampleTasks(toLocalDate(new Date())))}
      />
      <Button
        variant="secondary"
        label="Clear data"
        onPress={() => void devControls.seedTasks([])}
      />
      <Button
        variant="secondary"
        label="Fail the next write"
        onPress={() => void devControls.failNextWrite()}
      />
      <ThemedText variant="heading">Notification permission</ThemedText>
      <OptionList
        values={PERMISSIONS}
        selectedValue={permission}
        getLabel={String}
        onSelect={(value) => void devControls.setNotificationPermission(value)}
      />
      <ThemedText variant="caption" color="textSecondary">
        {formatCount(pending.length, "pending notification")}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: 280,
    gap: spacingScale.md,
    padding: spacingScale.xl,
    borderRadius: cornerRadii.sheet,
    backgroundColor: COLOR_TOKENS.light.surface,
  },
});
