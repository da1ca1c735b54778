import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import type { z } from "zod";

import { STORAGE_ERROR_MESSAGE } from "@/components";
import { useWorkspace } from "@/domains/session";

/** Reads the draft document `name` once per mount. The result is null when there is none. */
export function useStoredDraft<Draft>(
  name: string,
  schema: z.ZodType<Draft>
): UseQueryResult<Draft | null> {
  const { documents } = useWorkspace();
  return useQuery({
    queryKey: ["issueDraft", name],
    queryFn: async () => (await documents.readDocument(name, schema)) ?? null,
    persister: undefined,
    staleTime: "static",
    gcTime: 0,
  });
}

interface DraftAutosave {
  /** Set while the latest change could not be stored. */
  errorMessage: string | undefined;
  /** Never rejects, so that a form that has been sent cannot appear to have failed. */
  deleteDraft: () => Promise<void>;
}

/** Writes the values of `form` to the draft document `name` on each change. */
export function useDraftAutosave<Values extends FieldValues>(
  name: string,
  form: Pick<UseFormReturn<Values>, "watch">
): DraftAutosave {
  const { documents } = useWorkspace();
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    const subscription = form.watch((values) => {
      documents.writeDocument(name, values).then(
        () => setHasFailed(false),
        () => setHasFailed(true)
      );
    });
    return () => subscription.unsubscribe();
  }, [documents, form, name]);

  return {
    errorMessage: hasFailed ? STORAGE_ERROR_MESSAGE : undefined,
    deleteDraft: () => documents.deleteDocument(name).catch(() => setHasFailed(true)),
  };
}
