import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { QueryPlaceholder, Screen, ScrollBody, StaleDataBanner } from "@/components";
import { useNowMs } from "@/domains/session";
import { formatAge } from "@/utils/dates";

import { MemberActions } from "../components/MemberActions";
import { MemberEditor } from "../components/MemberEditor";
import { useMember, useUpdateMember } from "../queries";

export function MemberScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMember(id);
  const updateMember = useUpdateMember(id);
  const nowMs = useNowMs();
  const member = query.data;
  if (!member) {
    return (
      <Screen title="Member" needsConnection>
        <ScrollBody>
          <QueryPlaceholder query={query} />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <MemberEditor
      title="Member"
      person={member}
      statusDetail={
        member.lastUsedAt ? `Last seen ${formatAge(member.lastUsedAt, nowMs)}` : "Not signed in yet"
      }
      sitesHint="Removing a site cancels their upcoming work there."
      banner={<StaleDataBanner query={query} />}
      saveMutation={updateMember}
    >
      <MemberActions member={member} />
    </MemberEditor>
  );
}
