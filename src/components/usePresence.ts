import { useEffect, useState } from "react";
import { useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";

import { ENTER_TIMING, EXIT_TIMING } from "@/theme/motionTokens";

type Presence<Value> = {
  /** `value`, or its last non-null value while the exit animation runs. */
  displayedValue: Value | null;
  /** Animates from 0 (absent) to 1 (present). */
  progress: SharedValue<number>;
};

/** Animates content in when `value` becomes non-null, and keeps it mounted while it animates out. */
export function usePresence<Value>(value: Value | null): Presence<Value> {
  const [lastValue, setLastValue] = useState(value);
  const progress = useSharedValue(0);
  const isPresent = value !== null;
  if (isPresent && value !== lastValue) {
    setLastValue(value);
  }

  useEffect(() => {
    if (isPresent) {
      progress.set(withTiming(1, ENTER_TIMING));
      return undefined;
    }
    progress.set(withTiming(0, EXIT_TIMING));
    const timerId = setTimeout(() => setLastValue(null), EXIT_TIMING.duration);
    return () => clearTimeout(timerId);
  }, [isPresent, progress]);

  return { displayedValue: value ?? lastValue, progress };
}
