import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { listMembers, listSchedules } from "@/api";
import { useApiClient } from "@/domains/session";

interface SetupProgress {
  hasTeam: boolean;
  hasSchedule: boolean;
}

/** Returns the parts of an organisation's set-up that the working set does not show. Admins only. */
export function useSetupProgress(): UseQueryResult<SetupProgress> {
  const client = useApiClient();
  return useQuery({
    queryKey: ["setupProgress"],
    queryFn: async () => {
      const [members, schedules] = await Promise.all([
        listMembers({ client, query: { limit: 1 } }),
        listSchedules({ client, query: { limit: 1 } }),
      ]);
      const { activeCount, pendingInviteCount } = members.data.counts;
      return {
        hasTeam: activeCount + pendingInviteCount > 1,
        hasSchedule: schedules.data.items.length > 0,
      };
    },
  });
}
