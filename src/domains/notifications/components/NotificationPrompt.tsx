import { XStack } from "@tamagui/stacks";
import { useMutation, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { z } from "zod";

import { Button, ListCard } from "@/components";
import { useWorkspace, useWorkspaceState } from "@/domains/session";
import type { WorkingSet } from "@/sync";

import { usePushPermission } from "../hooks/usePushPermission";

const DISMISSAL_DOCUMENT = "notificationPromptDismissed";

/** Offers notifications once, when the member first has something to be notified about. */
export function NotificationPrompt(): ReactNode {
  const { documents } = useWorkspace();
  const { permission, changePermission } = usePushPermission();
  const hasWork = useWorkspaceState((state) => expectsNotifications(state.workingSet));
  const { data: wasDismissed = true } = useQuery({
    queryKey: [DISMISSAL_DOCUMENT],
    queryFn: async () => (await documents.readDocument(DISMISSAL_DOCUMENT, z.boolean())) ?? false,
    persister: undefined,
  });
  const dismissal = useMutation({
    mutationFn: () => documents.writeDocument(DISMISSAL_DOCUMENT, true),
    meta: { skipRefresh: true },
  });
  if (permission !== "undetermined" || !hasWork || wasDismissed || !dismissal.isIdle) return null;

  async function acceptPrompt(): Promise<void> {
    await changePermission();
    dismissal.mutate();
  }

  return (
    <ListCard
      title="Know when you're needed"
      subtitle="Get a notification for new work, work that is due soon and urgent issues."
      icon="notifications-outline"
    >
      <XStack flexWrap="wrap" gap="md">
        <Button
          label="Not now"
          variant="secondary"
          isCompact
          flex={1}
          onPress={() => dismissal.mutate()}
        />
        <Button label="Turn on" isCompact flex={1} onPress={acceptPrompt} />
      </XStack>
    </ListCard>
  );
}

/** A manager's first notification can be a critical issue, so having a site is enough for them. */
function expectsNotifications({ profile, sites, assignments, notifications }: WorkingSet): boolean {
  const managesSite = profile.role === "manager" && sites.length > 0;
  return managesSite || assignments.length > 0 || notifications.length > 0;
}
