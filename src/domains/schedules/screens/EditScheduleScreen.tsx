import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { QueryPlaceholder, Screen, ScrollBody } from "@/components";

import { ScheduleForm } from "../components/ScheduleForm";
import { useScheduleToEdit } from "../queries";
import { toFormValues } from "../scheduleForm";

export function EditScheduleScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useScheduleToEdit(id);
  if (query.data) {
    return (
      <ScheduleForm
        schedule={query.data}
        initialValues={toFormValues(query.data)}
        onConflict={() => query.refetch({ throwOnError: true })}
      />
    );
  }
  return (
    <Screen title="Edit schedule" needsConnection>
      <ScrollBody>
        <QueryPlaceholder query={query} />
      </ScrollBody>
    </Screen>
  );
}
