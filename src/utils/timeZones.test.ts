import { formatTime } from "./dates";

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
