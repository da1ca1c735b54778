import { createFakePush } from "./fakes/fakePush";

// In a browser, `?launchPush=<JSON data>` simulates a launch by a tap on a notification, and
// `?pushPermission=` sets the permission at launch.
const launchParams = new URLSearchParams(globalThis.location?.search);
const launchJson = launchParams.get("launchPush");
const permission = launchParams.get("pushPermission");

/** The dev entry's push service, which the dev menu controls. */
export const devPush = createFakePush(launchJson ? JSON.parse(launchJson) : undefined);
if (permission === "undetermined" || permission === "denied") devPush.setPermission(permission);
