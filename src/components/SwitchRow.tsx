import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { createThemedStyles } from "@/theme/createThemedStyles";
import { cornerRadii, createCircleStyle } from "@/theme/layoutTokens";
import { ENTER_TIMING } from "@/theme/motionTokens";

import { CardRow } from "./CardRow";
import type { GlyphName } from "./Icon";
import { Touchable } from "./Touchable";

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 3;

type SwitchRowProps = {
  icon: GlyphName;
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
};

/** A row that is one switch: a tap anywhere on it toggles. */
export function SwitchRow({ icon, label, isChecked, onChange }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isChecked ? THUMB_TRAVEL : 0, ENTER_TIMING) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
    >
      <CardRow
        icon={icon}
        label={label}
        accessory={
          <View style={[styles.track, isChecked && styles.checkedTrack]}>
            <Animated.View style={[styles.thumb, isChecked && styles.checkedThumb, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colorTokens) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: cornerRadii.pill,
    backgroundColor: colorTokens.outline,
  },
  checkedTrack: { backgroundColor: colorTokens.primary },
  thumb: { ...createCircleStyle(THUMB_SIZE), backgroundColor: colorTokens.textSecondary },
  checkedThumb: { backgroundColor: colorTokens.onPrimary },
}));
