import { toLocalDate } from "@/domain/localTime";

import { decodePickerTime, getDatePickerProps, getTimePickerProps } from "./pickerValues";

afterEach(() => {
  jest.useRealTimers();
});

test.each(["1900-01-01", "2027-03-28", "2027-07-01", "2027-10-31", "2028-02-29", "2999-12-31"])(
  "date %s survives a round trip",
  (date) => {
    expect(toLocalDate(getDatePickerProps(date).value)).toBe(date);
  },
);

test("dates are limited to the years 1900 to 2999", () => {
  const { minimumDate, maximumDate } = getDatePickerProps("2027-01-07");

  expect([minimumDate, maximumDate].map(toLocalDate)).toEqual(["1900-01-01", "2999-12-31"]);
});

test.each(["00:00", "01:30", "02:30", "23:59"])(
  "time %s survives a round trip on the day that Europe/London skips 01:00 to 02:00",
  (time) => {
    jest.useFakeTimers({ now: new Date("2027-03-28T12:00:00Z") });
    const { value, timeZoneName } = getTimePickerProps(time);
    const displayFormat = { timeZone: timeZoneName, timeStyle: "short" };

    expect(value.toLocaleTimeString("en-GB", displayFormat)).toBe(time);
    expect(decodePickerTime(value)).toBe(time);
  },
);

test("midnight is not encoded as timestamp 0, which the iOS picker ignores", () => {
  expect(getTimePickerProps("00:00").value.getTime()).not.toBe(0);
});
