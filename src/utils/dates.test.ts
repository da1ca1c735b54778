import { formatRecentTime, formatSiteTime } from "./dates";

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
