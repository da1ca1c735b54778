export { SiteFormScreen } from "./screens/SiteFormScreen";
export { SiteScreen } from "./screens/SiteScreen";
export { SitesScreen } from "./screens/SitesScreen";
export { getDeviceTimeZone, listTimeZoneOptions } from "./timeZones";
