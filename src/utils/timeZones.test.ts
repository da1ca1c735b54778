import { formatDateTime, formatSiteTime, formatTime, getLocalDate } from "./dates";

const { DateTimeFormat } = Intl;

afterEach(() => jest.restoreAllMocks());

test.each([
  ["Europe/Kyiv", "15:00"],
  ["Asia/Kolkata", "17:30"],
  ["America/Ciudad_Juarez", "06:00"],
  ["Etc/UTC", "12:00"],
])("formats a time in %s on a phone that lacks that name", (missingZone, expectedTime) => {
  jest.spyOn(Intl, "DateTimeFormat").mockImplementation((locale, options) => {
    if (options?.timeZone === missingZone) throw new RangeError("Invalid timezone name");
    return new DateTimeFormat(locale, options);
  });

  expect(formatTime("2027-07-01T12:00:00Z", missingZone)).toBe(expectedTime);
});

describe("in a zone that the phone knows under no name", () => {
  const timeZone = "America/Unknown_City";
  const instant = "2027-07-01T23:30:00Z";

  test("a time is the phone's and names its offset", () => {
    expect(formatSiteTime(instant, timeZone)).toBe("00:30 GMT+1");
  });

  test("a date with a time names the offset too", () => {
    expect(formatDateTime(instant, timeZone)).toBe("2 Jul 2027, 00:30 GMT+1");
  });

  test("the calendar date is the phone's", () => {
    expect(getLocalDate(instant, timeZone)).toBe("2027-07-02");
  });
});
