import { z } from "zod";

import { zNotification } from "@/api";

/** The data of a push. A reminder that the device scheduled has no `notificationId`. */
export const pushDataSchema = zNotification
  .pick({ kind: true, targetId: true })
  .extend({ notificationId: z.uuid().optional() });

export type PushData = z.infer<typeof pushDataSchema>;

/** Returns the route of the record that a notification is about. */
export function getTargetPath({ kind, targetId }: PushData): string {
  switch (kind) {
    case "assignment_new":
    case "assignment_due":
      return `/runs/${targetId}`;
    case "assignment_overdue":
      return `/live?siteId=${targetId}`;
    case "issue_new":
    case "issue_assigned":
      return `/issues/${targetId}`;
    case "run_already_completed":
      return `/runs/${targetId}/report`;
  }
}
