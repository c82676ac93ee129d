import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { BottomSheet } from "@/components/sheet/BottomSheet";
import { useSheetHost } from "@/components/sheet/SheetHost";
import { useTheme } from "@/theme/useTheme";

import type { PickerValueProps } from "./pickerValues";

type IosPickerSheetProps = {
  title: string;
  pickerProps: PickerValueProps;
  onConfirm: (value: Date) => void;
};

export function IosPickerSheet({
  title,
  pickerProps,
  onConfirm,
}: IosPickerSheetProps): ReactElement {
  const { colorScheme, colorTokens } = useTheme();
  const { closeSheet } = useSheetHost();
  const [selectedValue, setSelectedValue] = useState(pickerProps.value);

  function confirmSelection(): void {
    closeSheet();
    onConfirm(selectedValue);
  }

  return (
    <BottomSheet title={title}>
      <NativeDateTimePicker
        {...pickerProps}
        value={selectedValue}
        onValueChange={(_event, value) => setSelectedValue(value)}
        display={pickerProps.mode === "date" ? "inline" : "spinner"}
        themeVariant={colorScheme}
        accentColor={colorTokens.primary}
        style={styles.picker}
        testID="native-picker"
      />
      <Button label="Done" onPress={confirmSelection} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
