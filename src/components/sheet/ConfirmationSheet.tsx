import type { ReactElement } from "react";

import { BottomSheet } from "./BottomSheet";
import { useSheetHost } from "./SheetHost";
import { Button } from "../Button";

type ConfirmationSheetProps = {
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
};

/** Asks before a destructive action. */
export function ConfirmationSheet({
  title,
  description,
  confirmLabel,
  cancelLabel,
  onConfirm,
}: ConfirmationSheetProps): ReactElement {
  const { closeSheet } = useSheetHost();
  return (
    <BottomSheet title={title} description={description}>
      <Button
        variant="destructive"
        label={confirmLabel}
        onPress={() => {
          closeSheet();
          onConfirm();
        }}
      />
      <Button variant="secondary" label={cancelLabel} onPress={closeSheet} />
    </BottomSheet>
  );
}
