import type { ReactNode } from "react";

import type { ImportResult } from "@/api";
import { Button, Card, EmptyState, goBack, List, Screen, SectionLabel } from "@/components";
import { formatCount } from "@/utils/numbers";

import { RosterFigures, RowErrorCard } from "../components/RosterRows";
import { TruncationNote } from "../components/TruncationNote";
import type { RosterKind } from "../rosterKinds";

/** What an import did, and the rows that it left out. */
export function RosterResultScreen({
  kind,
  result,
}: {
  kind: RosterKind;
  result: ImportResult;
}): ReactNode {
  const { createCount, updateCount, errorCount, errors } = result;
  return (
    <Screen
      title={`Import ${kind.noun}s`}
      footer={<Button label="Done" flex={1} onPress={goBack} />}
    >
      <List
        items={errors}
        getKey={(error) => String(error.rowNumber)}
        renderItem={(error) => <RowErrorCard error={error} />}
        header={
          <>
            <Card gap={0} paddingTop={0}>
              <EmptyState
                icon="checkmark"
                tone="success"
                title={`${formatCount(createCount + updateCount, kind.noun)} imported`}
                message={
                  errorCount > 0
                    ? "Correct the rows below and import the file again. Nothing is added twice."
                    : "No rows were left out."
                }
              />
              <RosterFigures
                result={result}
                createdLabel={kind.createdLabel}
                updatedLabel="Updated"
              />
            </Card>
            {errorCount > 0 && <SectionLabel>Left out</SectionLabel>}
          </>
        }
        footer={<TruncationNote shownCount={errors.length} totalCount={errorCount} />}
      />
    </Screen>
  );
}
