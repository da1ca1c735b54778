import type { CrashReportService } from "@/services/crashReports";

export const consoleCrashReports: CrashReportService = {
  reportError: (error) => console.warn(`Crash report: ${error.name}`),
};
