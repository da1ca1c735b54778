import type { ReactNode } from "react";

import { useIsOnline } from "@/services";

import { Banner } from "./Banner";
import { ErrorState } from "./EmptyState";
import { describeDataAge, LastUpdatedCaption } from "./LastUpdatedCaption";
import { Skeleton } from "./Skeleton";

/** The part of a React Query result that the state components read. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  dataUpdatedAt: number;
  errorUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

/** Shows a query's loading or error state, or its data, which stays on screen if a refresh fails. */
export function QueryView<Data>({
  query,
  children,
}: {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  if (query.data === undefined) return <QueryPlaceholder query={query} />;
  return (
    <>
      <StaleDataBanner query={query} />
      {children(query.data)}
    </>
  );
}

/** What a query without data shows. */
export function QueryPlaceholder({
  query,
}: {
  query: Pick<QueryState<unknown>, "error" | "refetch">;
}): ReactNode {
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Skeleton />;
}

export function StaleDataBanner({ query }: { query: QueryState<unknown> }): ReactNode {
  const isOnline = useIsOnline();
  if (!query.error || query.data === undefined) return null;
  const age = { updatedAt: query.dataUpdatedAt, nowMs: query.errorUpdatedAt };
  // The offline banner already gives the cause, and reconnecting refreshes the query.
  if (!isOnline) return <LastUpdatedCaption {...age} />;
  return (
    <Banner
      tone="warning"
      icon="time"
      message={`Couldn't refresh. ${describeDataAge(age)}.`}
      action={{ label: "Retry", onPress: query.refetch }}
    />
  );
}
