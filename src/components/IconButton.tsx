import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { ColorName } from "@/theme/colorTokens";
import { createCircleStyle, MIN_TOUCH_SIZE } from "@/theme/layoutTokens";

import { Icon, type GlyphName, type IconSize } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

type IconButtonProps = TouchableProps & {
  label: string;
  icon: GlyphName;
  iconColor?: ColorName;
  iconSize?: IconSize;
};

export function IconButton({
  label,
  icon,
  iconColor,
  iconSize,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable {...touchableProps} aria-label={label} style={[styles.button, style]}>
      <Icon name={icon} color={iconColor} size={iconSize} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: createCircleStyle(MIN_TOUCH_SIZE) });
