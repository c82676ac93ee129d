import { getCalendars, getLocales } from "expo-localization";

import { getRegionalSettings } from "./getRegionalSettings";

function setNativeCalendar(calendar) {
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ firstWeekday: null, uses24hourClock: null, timeZone: null, ...calendar }]);
}

test("reads the preferred locale, and the clock format independently of it", () => {
  jest.mocked(getLocales).mockReturnValue([{ languageTag: "en-US" }, { languageTag: "de-DE" }]);
  setNativeCalendar({ uses24hourClock: true });

  expect(getRegionalSettings()).toMatchObject({ locale: "en-US", uses24HourClock: true });
});

test.each([
  ["Sunday", 1, 0],
  ["Monday", 2, 1],
  ["Saturday", 7, 1],
])("maps firstWeekday %s (%i) to weekStart %i", (_dayName, firstWeekday, expectedWeekStart) => {
  setNativeCalendar({ firstWeekday });

  expect(getRegionalSettings().weekStart).toBe(expectedWeekStart);
});

test("accepts the null values that a browser reports", () => {
  setNativeCalendar({});

  expect(getRegionalSettings()).toMatchObject({ uses24HourClock: null, weekStart: 1 });
});

test("reports a time zone change", () => {
  setNativeCalendar({ timeZone: "Europe/London" });
  expect(getRegionalSettings().timeZone).toBe("Europe/London");

  setNativeCalendar({ timeZone: "Asia/Tokyo" });
  expect(getRegionalSettings().timeZone).toBe("Asia/Tokyo");
});
