import { createFakePush } from "./fakes/fakePush";

// In a browser, `?launchPush=<JSON data>` simulates a launch by a tap on a notification.
const launchJson = new URLSearchParams(globalThis.location?.search).get("launchPush");

/** The dev entry's push service, which the dev menu controls. */
export const devPush = createFakePush(launchJson ? JSON.parse(launchJson) : undefined);
