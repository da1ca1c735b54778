import type { ErrorMessages } from "@/api";

export const ERROR_MESSAGES: ErrorMessages = {
  email_invalid: "Check this email address",
  invite_pending: "This person already has an invite. You can resend it from Members.",
  member_exists: "This person is already a member",
  member_exists_deactivated: "This person is deactivated. You can reactivate them from Members.",
  invite_accepted: "This invite has been accepted, so they are now a member.",
  invite_revoked: "This invite has been revoked.",
  invite_limit_exceeded:
    "Your organisation has sent its 25,000 invites for this week. Try again in a few days.",
  last_admin: "An organisation needs an admin. Make someone else an admin first.",
  rate_limited: "This invite has been resent too often. Try again in an hour.",
};
