import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { Button, QueryView, Screen, ScrollBody } from "@/components";
import { MANAGER_ROLES, useHasRole } from "@/domains/session";

import { CHANGE_KINDS, type ChangeKind } from "../assignmentChange";
import { useAssignment } from "../assignmentQueries";
import { AssignmentChangeSheet } from "../components/AssignmentChangeSheet";
import { AssignmentDetails } from "../components/AssignmentDetails";
import { AssignmentLinks } from "../components/AssignmentLinks";

export function AssignmentScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAssignment(id);
  const [openSheet, setOpenSheet] = useState<ChangeKind>();
  const status = query.data?.status;
  const isOutstanding = status !== undefined && status !== "completed" && status !== "cancelled";
  const canChange = useHasRole(MANAGER_ROLES) && isOutstanding;

  const footer = canChange && (
    <>
      <Button
        label="Cancel work"
        variant="secondary"
        flex={1}
        onPress={() => setOpenSheet("cancel")}
      />
      {!query.data?.missed && (
        <Button label="Reassign" flex={1} onPress={() => setOpenSheet("reassign")} />
      )}
    </>
  );
  return (
    <Screen title="Assignment" subtitle={query.data?.siteName} needsConnection footer={footer}>
      <ScrollBody onRefresh={query.refetch}>
        <QueryView query={query}>
          {(detail) => (
            <>
              <AssignmentDetails detail={detail} />
              <AssignmentLinks detail={detail} />
              {CHANGE_KINDS.map((kind) => (
                <AssignmentChangeSheet
                  key={kind}
                  kind={kind}
                  assignment={detail.assignment}
                  isOpen={openSheet === kind}
                  onClose={() => setOpenSheet(undefined)}
                />
              ))}
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
