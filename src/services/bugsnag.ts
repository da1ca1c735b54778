import Bugsnag, { type Event } from "@bugsnag/expo";
import { isAxiosError } from "axios";

import { type CrashReportService, disabledCrashReports } from "./crashReports";

const ERROR_CLASS_PATTERN = /^\w*(Error|Exception)$/;
const SCRIPT_FILE_PATTERN = /\.(bundle|jsbundle|js|tsx?)\b/;

/** Starts reporting errors: their class and stack, the app's version and the phone's model. */
export function startBugsnag(apiKey: string): CrashReportService {
  try {
    const client = Bugsnag.start({
      apiKey,
      // Breadcrumbs hold request URLs, with their search text, and console output.
      enabledBreadcrumbTypes: [],
      // Bugsnag copies a thrown value that is not an Error into the metadata, so redact every key.
      redactedKeys: [/./],
      autoTrackSessions: false,
      logger: null,
      onError: removeRecordContent,
    });
    return {
      reportError: (error) =>
        client.notify(error, (event) => {
          event.severity = "error";
        }),
    };
  } catch {
    // Bugsnag reads the keychain as it starts, which can fail. The app must start regardless.
    return disabledCrashReports;
  }
}

/** Removes each error's message, because any library may quote its input there. */
function removeRecordContent(event: Event): void {
  const status = isAxiosError(event.originalError) && event.originalError.response?.status;
  event.errors = event.errors.map(({ errorClass, errorMessage, stacktrace, type }) => ({
    type,
    errorClass: ERROR_CLASS_PATTERN.test(errorClass) ? errorClass : "Error",
    errorMessage: status ? `HTTP ${status}` : "",
    // A stack starts with the message, and a line of that may have been parsed as a frame.
    stacktrace: stacktrace.filter(
      ({ file }) => SCRIPT_FILE_PATTERN.test(file) && !errorMessage.includes(file)
    ),
  }));
}
