import { formatDateTime, formatRecentTime, formatSiteTime } from "./dates";

const DEVICE_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;
/** No other zone has its offset, which is +13:45 in January. */
const REMOTE_ZONE = "Pacific/Chatham";

test("a time in the phone's own zone names no zone", () => {
  expect(formatSiteTime(new Date(2027, 0, 11, 9).getTime(), DEVICE_ZONE)).toBe("09:00");
});

test("a time at a site in another zone names that zone", () => {
  expect(formatSiteTime("2027-01-11T09:00:00Z", REMOTE_ZONE)).toBe("22:45 Chatham time");
});

test("a time becomes yesterday's at the site's midnight", () => {
  const siteMidnightMs = Date.parse("2027-01-11T10:15:00Z");

  expect(formatRecentTime("2027-01-11T09:00:00Z", REMOTE_ZONE, siteMidnightMs)).toBe(
    "Yesterday, 22:45 Chatham time"
  );
});

test("a site's time that daylight saving skips in the phone's zone is unchanged", () => {
  // London has no 01:30 on 28 March 2027.
  expect(formatDateTime("2027-03-28T05:30:00Z", "America/New_York")).toBe("28 Mar 2027, 01:30");
});

test("the first hour of a site's day is hour 00", () => {
  expect(formatDateTime("2026-12-31T23:05:00Z", "Europe/Berlin")).toBe("1 Jan 2027, 00:05");
});
