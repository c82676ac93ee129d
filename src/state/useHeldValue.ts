import { useState } from "react";

/** Returns `value`, or, while `isHeld`, the value from the render in which the hold began. */
export function useHeldValue<Value>(value: Value, isHeld: boolean): Value {
  const [snapshot, setSnapshot] = useState<{ value: Value } | null>(null);
  if (isHeld !== (snapshot !== null)) {
    setSnapshot(isHeld ? { value } : null);
  }
  return isHeld && snapshot !== null ? snapshot.value : value;
}
