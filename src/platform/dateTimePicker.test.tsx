import {
  nativeDateDialog,
  nativeTimeDialog,
} from "../../test/native-modules/dateTimePickerDialogs";
import "../../test/native-modules/expoNotifications";

import { fireEvent, render, screen, userEvent, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { Button } from "@/components/Button";
import { SheetHost, useSheetHost } from "@/components/sheet/SheetHost";
import { ServicesContext } from "@/services/Services";

import { createPhoneServices } from "./createPhoneServices";

const DATE_REQUEST = { title: "Due date", initialValue: "2027-01-07", weekStart: 1 };
const TIME_REQUEST = { title: "Due time", initialValue: "20:00", uses24HourClock: true };
const DATE_LIMITS = {
  minimumDate: Date.parse("1900-01-01T12:00"),
  maximumDate: Date.parse("2999-12-31T12:00"),
};

const services = createPhoneServices();
const onSelect = jest.fn();
const onError = jest.fn();

afterEach(() => {
  jest.clearAllMocks();
});

function PickerButton({ methodName, request }) {
  const { openSheet } = useSheetHost();
  const handlePress = () =>
    services.dateTimePicker[methodName]({ ...request, onSelect, onError, openSheet });
  return <Button label="Open" onPress={handlePress} />;
}

async function openPicker(methodName, request) {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ServicesContext value={services}>
        <SheetHost>
          <PickerButton methodName={methodName} request={request} />
        </SheetHost>
      </ServicesContext>
    </SafeAreaInsetsContext>,
  );
  await pressButton("Open");
}

function pressButton(name) {
  return userEvent.press(screen.getByRole("button", { name }));
}

if (Platform.OS === "ios") {
  describe("iOS sheet", () => {
    function changePickerValue(dateTime) {
      fireEvent(screen.getByTestId("native-picker"), "change", {
        nativeEvent: { timestamp: Date.parse(dateTime) },
      });
    }

    test("shows a calendar, and selects its date only on Done", async () => {
      await openPicker("pickDate", DATE_REQUEST);
      expect(screen.getByText("Due date")).toBeOnTheScreen();
      expect(screen.getByTestId("native-picker").props).toMatchObject({
        ...DATE_LIMITS,
        mode: "date",
        displayIOS: "inline",
        date: Date.parse("2027-01-07T12:00"),
        themeVariant: "light",
      });

      changePickerValue("2027-07-01T00:00");
      expect(onSelect).not.toHaveBeenCalled();

      await pressButton("Done");
      expect(onSelect.mock.calls).toEqual([["2027-07-01"]]);
      await waitFor(() => expect(screen.queryByTestId("native-picker")).toBeNull());
    });

    test("shows a time spinner in UTC, and selects its time on Done", async () => {
      await openPicker("pickTime", TIME_REQUEST);
      expect(screen.getByTestId("native-picker").props).toMatchObject({
        mode: "time",
        displayIOS: "spinner",
        date: Date.parse("2000-01-01T20:00Z"),
        timeZoneName: "UTC",
      });

      changePickerValue("2000-01-01T01:30Z");
      await pressButton("Done");

      expect(onSelect.mock.calls).toEqual([["01:30"]]);
    });

    test("selects initialValue on Done if the picker was not changed", async () => {
      await openPicker("pickTime", TIME_REQUEST);

      await pressButton("Done");

      expect(onSelect.mock.calls).toEqual([["20:00"]]);
    });
  });
} else {
  describe("Android dialog", () => {
    test.each([0, 1])("selects a date, with weekStart %i", async (weekStart) => {
      const timestamp = Date.parse("2027-07-01T12:00");
      nativeDateDialog.open.mockResolvedValue({ action: "dateSetAction", timestamp });

      await openPicker("pickDate", { ...DATE_REQUEST, weekStart });

      expect(nativeDateDialog.open.mock.calls).toMatchObject([
        [{ ...DATE_LIMITS, value: Date.parse("2027-01-07T12:00"), firstDayOfWeek: weekStart }],
      ]);
      expect(onSelect.mock.calls).toEqual([["2027-07-01"]]);
    });

    test.each([true, false])("selects a time, with uses24HourClock %s", async (uses24HourClock) => {
      const timestamp = Date.parse("2000-01-01T01:30Z");
      nativeTimeDialog.open.mockResolvedValue({ action: "timeSetAction", timestamp });

      await openPicker("pickTime", { ...TIME_REQUEST, uses24HourClock });

      expect(nativeTimeDialog.open.mock.calls).toMatchObject([
        [
          {
            value: Date.parse("2000-01-01T20:00Z"),
            timeZoneName: "UTC",
            is24Hour: uses24HourClock,
          },
        ],
      ]);
      expect(onSelect.mock.calls).toEqual([["01:30"]]);
    });

    describe.each([
      ["pickDate", DATE_REQUEST, nativeDateDialog],
      ["pickTime", TIME_REQUEST, nativeTimeDialog],
    ])("%s", (methodName, request, nativeDialog) => {
      test("selects nothing if the dialog is dismissed", async () => {
        nativeDialog.open.mockResolvedValue({ action: "dismissedAction" });

        await openPicker(methodName, request);

        expect(nativeDialog.open).toHaveBeenCalledTimes(1);
        expect(onSelect).not.toHaveBeenCalled();
        expect(onError).not.toHaveBeenCalled();
      });

      test("calls onError if the dialog fails to open", async () => {
        nativeDialog.open.mockRejectedValue(new Error("E_NO_ACTIVITY"));

        await openPicker(methodName, request);

        expect(onError).toHaveBeenCalledTimes(1);
        expect(onSelect).not.toHaveBeenCalled();
      });
    });
  });
}
