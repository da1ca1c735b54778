import { YStack } from "@tamagui/stacks";
import { type ReactNode, useState } from "react";

import type { TrainingItemCoverage } from "@/api";
import {
  Avatar,
  EmptyState,
  ListRow,
  PagedList,
  PillGroup,
  SearchField,
  Sheet,
  Text,
  useSearch,
} from "@/components";
import { ROLE_LABELS, useNowMs } from "@/domains/session";
import { formatAge } from "@/utils/dates";

import { type CoverageScope, useTrainingMembers } from "../queries";
import { getItemAppearance } from "../trainingItems";

interface TrainingMembersSheetProps {
  scope: CoverageScope;
  item: TrainingItemCoverage;
  memberCount: number;
  onClose: () => void;
}

/** Lists who has and has not read one training item. */
export function TrainingMembersSheet({
  scope,
  item,
  memberCount,
  onClose,
}: TrainingMembersSheetProps): ReactNode {
  const nowMs = useNowMs();
  const unreadCount = memberCount - item.readCount;
  const [hasRead, setHasRead] = useState(unreadCount === 0);
  const { search, searchText, setSearchText } = useSearch();
  const query = useTrainingMembers(scope, item.trainingItemId, { hasRead, search });
  return (
    <Sheet isOpen isFullHeight title={item.stepPrompt} onClose={onClose}>
      <YStack gap="xs" paddingHorizontal="gutter" paddingTop="xs">
        <Text variant="small" color="secondary" numberOfLines={2} marginBottom="sm">
          {item.excerpt || getItemAppearance(item).label}
        </Text>
        <SearchField label="Search people" value={searchText} onChangeText={setSearchText} />
        <PillGroup
          label="Show"
          options={[
            { value: false, label: `Not read (${unreadCount})` },
            { value: true, label: `Read (${item.readCount})` },
          ]}
          value={hasRead}
          onChange={setHasRead}
        />
      </YStack>
      <PagedList
        query={query}
        rowGap={0}
        getKey={(member) => member.id}
        renderItem={({ name, role, readAt }) => (
          <ListRow
            title={name}
            subtitle={
              readAt ? `${ROLE_LABELS[role]} · read ${formatAge(readAt, nowMs)}` : ROLE_LABELS[role]
            }
            leading={<Avatar name={name} />}
          />
        )}
        empty={<MembersEmptyState hasRead={hasRead} isSearching={search !== undefined} />}
      />
    </Sheet>
  );
}

function MembersEmptyState({
  hasRead,
  isSearching,
}: {
  hasRead: boolean;
  isSearching: boolean;
}): ReactNode {
  if (isSearching) {
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title="No matching people"
        message="Try a different name."
      />
    );
  }
  return hasRead ? (
    <EmptyState
      icon="school-outline"
      tone="neutral"
      title="Nobody has read this yet"
      message="People appear here once they tap Mark read and their phone syncs."
    />
  ) : (
    <EmptyState
      icon="checkmark-done"
      tone="success"
      title="Everyone has read this"
      message="New members appear here until they read it."
    />
  );
}
