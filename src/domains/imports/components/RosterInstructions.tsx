import { XStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { describeError } from "@/api";
import { Banner, Button, RowGroup, SectionLabel, Text } from "@/components";

import { useShareSample } from "../queries";
import type { RosterKind } from "../rosterKinds";

/** Says what the file should hold, and shares a sample of it. */
export function RosterInstructions({ kind }: { kind: RosterKind }): ReactNode {
  const shareSample = useShareSample(kind);
  return (
    <>
      <SectionLabel>{`One row for each ${kind.noun}`}</SectionLabel>
      <RowGroup>
        {kind.columns.map(({ name, description }) => (
          <XStack key={name} gap="md" paddingVertical="md">
            <Text variant="label" width="30%">
              {name}
            </Text>
            <Text variant="small" color="secondary" flex={1}>
              {description}
            </Text>
          </XStack>
        ))}
      </RowGroup>
      <Text
        variant="small"
        color="secondary"
      >{`${kind.matchingRule} You see a preview first.`}</Text>
      <Button
        label="Share a sample file"
        variant="secondary"
        icon="share-outline"
        isCompact
        isLoading={shareSample.isPending}
        onPress={() => shareSample.mutate()}
      />
      {shareSample.isError && <Banner tone="danger" message={describeError(shareSample.error)} />}
    </>
  );
}
