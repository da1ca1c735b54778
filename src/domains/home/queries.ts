import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { listMembers, listSchedules } from "@/api";
import { ADMIN_ROLES, useApiClient, useHasRole } from "@/domains/session";

interface SetupProgress {
  hasTeam: boolean;
  hasSchedule: boolean;
}

/** Returns the parts of an organisation's set-up that the working set does not show. */
export function useSetupProgress(): UseQueryResult<SetupProgress> {
  const client = useApiClient();
  const isAdmin = useHasRole(ADMIN_ROLES);
  return useQuery({
    queryKey: ["setupProgress", isAdmin],
    queryFn: async () => {
      const [members, schedules] = await Promise.all([
        isAdmin ? listMembers({ client, query: { limit: 1 } }) : undefined,
        listSchedules({ client, query: { limit: 1 } }),
      ]);
      const { activeCount = 0, pendingInviteCount = 0 } = members?.data.counts ?? {};
      return {
        hasTeam: activeCount + pendingInviteCount > 1,
        hasSchedule: schedules.data.items.length > 0,
      };
    },
  });
}
