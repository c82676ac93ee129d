import type { ReactElement } from "react";

import { CardRow } from "./CardRow";
import { Touchable } from "./Touchable";

type DestructiveRowProps = { label: string; onPress: () => void };

export function DestructiveRow({ label, onPress }: DestructiveRowProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <CardRow icon="trash-outline" label={label} color="error" />
    </Touchable>
  );
}
