import type { ReactElement } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

export type TouchableProps = Omit<PressableProps, "style"> & {
  style?: StyleProp<ViewStyle>;
  /** Keeps a disabled control opaque, so that the reason in its content stays readable. */
  showsDisabledReason?: boolean;
};

/** The base of every control. It owns the app's pressed and disabled styles. */
export function Touchable({
  style,
  showsDisabledReason,
  ...pressableProps
}: TouchableProps): ReactElement {
  const isDimmed = pressableProps.disabled && !showsDisabledReason;
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles.pressed, isDimmed && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.64 },
  disabled: { opacity: 0.45 },
});
