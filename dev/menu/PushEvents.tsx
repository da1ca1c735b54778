import { XStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { Pill, PillGroup, SectionLabel, showToast } from "@/components";
import { usePushPermission } from "@/domains/notifications";
import { useSession } from "@/domains/session";
import type { WorkingSet } from "@/sync";

import { devPush } from "../devPush";
import { SCRIPTED_PUSH_EVENTS, type ScriptedPushEvent } from "../fakes/pushEvents";

const PERMISSION_OPTIONS = [
  { value: "granted", label: "Allowed" },
  { value: "undetermined", label: "Not asked" },
  { value: "denied", label: "Refused" },
] as const;

/** Sets the fake push service's permission, and has it emit its scripted events. */
export function PushEvents({ onSent }: { onSent: () => void }): ReactNode {
  const { member } = useSession();
  const { permission, refreshPermission } = usePushPermission();
  if (!member) return null;
  return (
    <>
      <SectionLabel>Push permission</SectionLabel>
      <PillGroup
        label="Push permission"
        options={PERMISSION_OPTIONS}
        value={permission}
        onChange={(value) => {
          devPush.setPermission(value);
          void refreshPermission();
        }}
      />
      <SectionLabel>Send a push</SectionLabel>
      <XStack flexWrap="wrap" columnGap="sm">
        {SCRIPTED_PUSH_EVENTS.map((event) => (
          <Pill
            key={event.kind}
            role="button"
            label={event.title}
            isSelected={false}
            onPress={() => {
              onSent();
              emitEvent(event, member.workspace.store.getState().workingSet);
            }}
          />
        ))}
      </XStack>
    </>
  );
}

/** A toast stands in for the system's banner. */
function emitEvent({ title, kind, findTargetId }: ScriptedPushEvent, workingSet: WorkingSet): void {
  const data = { kind, targetId: findTargetId(workingSet) };
  if (!data.targetId) {
    showToast("This member has no record for that push.", { isError: true });
    return;
  }
  devPush.emitReceive(data);
  showToast(`Push: ${title}`, { action: { label: "Open", onPress: () => devPush.emitOpen(data) } });
}
