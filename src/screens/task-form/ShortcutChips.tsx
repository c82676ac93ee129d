import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ROW_LABEL_INSET } from "@/components/CardRow";
import { Chip } from "@/components/Chip";
import { spacingScale } from "@/theme/layoutTokens";

type ShortcutChipsProps = {
  shortcuts: readonly { label: string; value: string }[];
  selectedValue: string | null;
  onSelect: (value: string) => void;
};

export function ShortcutChips({
  shortcuts,
  selectedValue,
  onSelect,
}: ShortcutChipsProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.indent} />
      <View style={styles.chips}>
        {shortcuts.map(({ label, value }) => (
          <Chip
            key={label}
            label={label}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingEnd: spacingScale.sm, paddingBottom: spacingScale.sm },
  // On a narrow screen, the indent shrinks before the chips wrap.
  indent: { flex: 1, minWidth: spacingScale.md, maxWidth: ROW_LABEL_INSET },
  chips: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap", columnGap: spacingScale.sm },
});
