import { describeError, type ErrorMessages, getRetryAfterMs } from "@/api";
import { formatCount } from "@/utils/numbers";

const ERROR_MESSAGES: ErrorMessages = {
  email_invalid: "Check this email address.",
  mail_unavailable: "We couldn't send the email. Try again in a moment.",
  code_invalid: "That code isn't right. Check the latest email.",
  code_expired: "That code has expired. Send a new one.",
  code_attempts_exceeded: "Too many wrong codes. Send a new one.",
  invite_not_found: "We can't find that invite. Use the code in your latest invite email.",
  invite_email_mismatch: "This invite was sent to another email. Sign in with that one.",
  invite_expired: "This invite has expired. Ask your admin to resend it.",
  invite_revoked: "This invite was withdrawn. Ask your admin for a new one.",
  membership_deactivated: "Your access to this organisation was turned off. Ask its admin.",
  sign_in_required: "Sign out and sign in again to open this organisation.",
};

/** Returns the text for a failed sign-in, invite or switch of organisation. */
export function describeAuthError(error: unknown): string | undefined {
  if (!error) return undefined;
  const delayMinutes = Math.ceil(getRetryAfterMs(error) / 60_000);
  const delay =
    delayMinutes > 60
      ? formatCount(Math.ceil(delayMinutes / 60), "hour")
      : formatCount(Math.max(delayMinutes, 1), "minute");
  return describeError(error, {
    ...ERROR_MESSAGES,
    rate_limited: `Too many attempts. Try again in ${delay}.`,
  });
}

/** Explains a session that the server ended with the problem code `endCode`. */
export function describeSessionEnd(endCode: string): { title: string; message: string } {
  if (endCode === "member_deactivated") {
    return {
      title: "An admin turned off your access.",
      message: "Any work waiting to sync is safe on this phone. Ask them to reactivate you.",
    };
  }
  return {
    title: "You've been signed out.",
    message:
      "Your session expired or an admin ended it. Any work waiting to sync is safe on this phone. Sign in to carry on.",
  };
}
