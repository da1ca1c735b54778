export interface CrashReportService {
  /** Reports an error that the app caught. Uncaught ones are reported without a call. */
  reportError: (error: Error) => void;
}

/** The service of a build that has no Bugsnag key. */
export const disabledCrashReports: CrashReportService = { reportError: () => undefined };
