import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ENTER_TIMING } from "@/theme/motionTokens";

/** Covers its parent while the editor enters, so that a double tap on a row changes no field. */
export function DoubleTapShield(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timerId = setTimeout(() => setIsActive(false), ENTER_TIMING.duration);
    return () => clearTimeout(timerId);
  }, []);
  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
