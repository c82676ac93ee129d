import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

type InertViewProps = ViewProps & { isInert: boolean };

/** Fills its parent. While `isInert`, screen readers and keyboard focus skip its content. */
export function InertView({ isInert, style, ...viewProps }: InertViewProps): ReactElement {
  const inertProps = { "aria-hidden": isInert, inert: isInert };
  // A collapsable view would reparent its native children each time `isInert` changes.
  return <View {...viewProps} {...inertProps} collapsable={false} style={[styles.view, style]} />;
}

const styles = StyleSheet.create({ view: { flex: 1 } });
