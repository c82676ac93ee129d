import { useIsFocused } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

/** Fills its screen, and hides its content from screen readers while another screen is in front. */
export function FocusScope({ style, children }: ViewProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    <View
      testID="focus-scope"
      aria-hidden={!isFocused}
      collapsable={false}
      style={[styles.scope, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ scope: { flex: 1 } });
