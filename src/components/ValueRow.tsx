import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacingScale } from "@/theme/layoutTokens";

import { CardRow } from "./CardRow";
import { Icon, ICON_SIZE, type GlyphName } from "./Icon";
import { IconButton } from "./IconButton";
import { ThemedText } from "./ThemedText";
import { Touchable } from "./Touchable";

type ValueRowProps = {
  icon: GlyphName;
  label: string;
  /** Null shows `placeholder`. */
  value: string | null;
  placeholder?: string;
  /** Disables the row and tells the user what it needs. */
  disabledReason?: string | null;
  onPress: () => void;
  /** Adds a button that clears `value`. */
  onClear?: () => void;
};

/** A row that shows a value and opens a picker for it. */
export function ValueRow({
  icon,
  label,
  value,
  placeholder = "None",
  disabledReason = null,
  onPress,
  onClear,
}: ValueRowProps): ReactElement {
  const isDisabled = disabledReason !== null;
  const isClearable = value !== null && onClear !== undefined;
  const valueText = disabledReason ?? value ?? placeholder;
  return (
    <View style={styles.container}>
      <Touchable
        aria-label={`${label}, ${valueText}`}
        disabled={isDisabled}
        onPress={onPress}
        showsDisabledReason
      >
        <CardRow
          icon={icon}
          label={label}
          color={isDisabled ? "textSecondary" : "textPrimary"}
          value={
            <ThemedText
              variant={value === null ? "body" : "bodyStrong"}
              color={value === null ? "textSecondary" : "primary"}
            >
              {valueText}
            </ThemedText>
          }
          accessory={
            isClearable ? (
              <View style={styles.clearButtonSpacer} />
            ) : (
              !isDisabled && <Icon name="chevron-forward" color="textSecondary" />
            )
          }
        />
      </Touchable>
      {isClearable && (
        <IconButton
          label={`Clear ${label.toLowerCase()}`}
          icon="close"
          iconColor="textSecondary"
          onPress={onClear}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: "center" },
  clearButtonSpacer: { width: ICON_SIZE },
  clearButton: { position: "absolute", end: spacingScale.xs },
});
