import { z } from "zod";

/** Words the failures of the generated schemas for users, so that forms can reuse them. */
export function installValidationMessages(): void {
  z.config({
    customError: (issue) => {
      const isBlank = typeof issue.input === "string" && issue.input.trim() === "";
      if (issue.input === undefined || isBlank) return "This is required";
      if (issue.code === "too_big") {
        if (issue.origin === "string") return `Use at most ${issue.maximum} characters`;
        if (issue.origin === "array") return `Choose at most ${issue.maximum}`;
        return `Enter ${issue.maximum} or less`;
      }
      if (issue.code === "too_small") {
        if (issue.origin === "string") return `Use at least ${issue.minimum} characters`;
        if (issue.origin === "array") return `Choose at least ${issue.minimum}`;
        return `Enter ${issue.minimum} or more`;
      }
      if (issue.code === "invalid_format" && issue.path?.at(-1) === "email") {
        return "Enter an email address, such as name@company.com";
      }
      return "Check this value";
    },
  });
}
