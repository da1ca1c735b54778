import { View } from "@tamagui/core";
import { type ReactNode, useState } from "react";

import type { HistoryFilterOption } from "@/api";
import {
  Button,
  EmptyState,
  OptionRow,
  PagedList,
  Pill,
  SearchField,
  Sheet,
  useSearch,
} from "@/components";

import { type FilterSubject, useFilterOptions } from "../queries";

const SUBJECT_LABELS = {
  template: {
    label: "Checklist",
    inactive: "Archived",
    empty: "Checklists appear here once they are published.",
  },
  member: {
    label: "Person",
    inactive: "Deactivated",
    empty: "People appear here once they accept an invite.",
  },
};

interface SearchFilterPillProps {
  subject: FilterSubject;
  value: HistoryFilterOption | undefined;
  onChange: (value: HistoryFilterOption | undefined) => void;
}

/** A filter on one template or member, chosen from a list that is searched on the server. */
export function SearchFilterPill({ subject, value, onChange }: SearchFilterPillProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { label } = SUBJECT_LABELS[subject];

  function selectOption(option: HistoryFilterOption | undefined): void {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      <Pill
        role="button"
        label={value?.name ?? label}
        isSelected={value !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={label}
        isFullHeight
        onClose={() => setIsOpen(false)}
        footer={
          value && (
            <Button
              label="Clear filter"
              variant="secondary"
              flex={1}
              onPress={() => selectOption(undefined)}
            />
          )
        }
      >
        <FilterOptions subject={subject} value={value} onChange={selectOption} />
      </Sheet>
    </>
  );
}

function FilterOptions({ subject, value, onChange }: SearchFilterPillProps): ReactNode {
  const { search, searchText, setSearchText } = useSearch();
  return (
    <>
      <View paddingHorizontal="gutter" paddingTop="xs">
        <SearchField label="Search" value={searchText} onChangeText={setSearchText} />
      </View>
      <PagedList
        query={useFilterOptions(subject, search)}
        rowGap={0}
        getKey={(option) => option.id}
        renderItem={(option) => (
          <OptionRow
            role="radio"
            label={option.name}
            description={option.active ? undefined : SUBJECT_LABELS[subject].inactive}
            isChecked={option.id === value?.id}
            onPress={() => onChange(option)}
          />
        )}
        empty={
          <EmptyState
            icon="search"
            tone="neutral"
            title={search ? "No matches" : "Nothing to filter by yet"}
            message={search ? "Try a different search." : SUBJECT_LABELS[subject].empty}
          />
        }
      />
    </>
  );
}
