/** Mocks of datetimepicker's Android dialog modules. Import them before the library. */
import { NativeModules } from "react-native";

export const nativeDateDialog = { open: jest.fn() };
export const nativeTimeDialog = { open: jest.fn() };

Object.assign(NativeModules, {
  RNCDatePicker: nativeDateDialog,
  RNCTimePicker: nativeTimeDialog,
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});
