import { XStack, YStack } from "@tamagui/stacks";
import { type ReactNode, useMemo, useState } from "react";

import { SIZE } from "@/theme";
import { normaliseSearchText } from "@/utils/text";

import { EmptyState } from "../feedback/EmptyState";
import { List } from "../layout/List";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { SearchField } from "./TextField";

const MAX_SHORT_LIST_LENGTH = 8;
const CHECK_ICONS = {
  radio: { on: "radio-button-on", off: "radio-button-off" },
  checkbox: { on: "checkbox", off: "square-outline" },
} as const;

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  /** Further text that the search matches. */
  keywords?: string;
}

interface OptionListProps<Value extends string> {
  options: readonly Option<Value>[];
  role: "radio" | "checkbox";
  isSelected: (value: Value) => boolean;
  onPress: (value: Value) => void;
  /** Rendered above the options that match the search. */
  renderToolbar?: (matches: readonly Option<Value>[]) => ReactNode;
  /** Shown when there is no option at all, such as a `QueryPlaceholder`. */
  empty?: ReactNode;
}

/** A long list is searchable and virtualised, and needs a full-height sheet. */
export function isLongList(items: readonly unknown[]): boolean {
  return items.length > MAX_SHORT_LIST_LENGTH;
}

export function OptionList<Value extends string>(props: OptionListProps<Value>): ReactNode {
  const { options, role, isSelected, onPress, renderToolbar, empty } = props;
  const [searchText, setSearchText] = useState("");
  const matches = useMemo(() => filterOptions(options, searchText), [options, searchText]);

  function renderOption({ value, label, description }: Option<Value>): ReactNode {
    return (
      <OptionRow
        key={value}
        role={role}
        label={label}
        description={description}
        isChecked={isSelected(value)}
        onPress={() => onPress(value)}
      />
    );
  }

  if (options.length === 0)
    return empty ?? <Text color="secondary">There is nothing to choose from yet.</Text>;
  if (!isLongList(options)) {
    return (
      <YStack>
        {renderToolbar?.(options)}
        {options.map(renderOption)}
      </YStack>
    );
  }
  return (
    <>
      <YStack paddingHorizontal="gutter" paddingTop="xs">
        <SearchField label="Search" value={searchText} onChangeText={setSearchText} />
        {renderToolbar?.(matches)}
      </YStack>
      <List
        items={matches}
        getKey={(option) => option.value}
        renderItem={renderOption}
        rowGap={0}
        empty={
          <EmptyState
            icon="search"
            tone="neutral"
            title="No matches"
            message="Try a different search."
          />
        }
      />
    </>
  );
}

interface OptionRowProps extends Pick<Option, "label" | "description"> {
  role: "radio" | "checkbox";
  isChecked: boolean;
  onPress: () => void;
}

export function OptionRow({
  role,
  label,
  description,
  isChecked,
  onPress,
}: OptionRowProps): ReactNode {
  return (
    <Touchable role={role} aria-checked={isChecked} onPress={onPress}>
      <XStack alignItems="center" gap="md" minHeight={SIZE.touchTarget} paddingVertical="sm">
        <Icon
          name={CHECK_ICONS[role][isChecked ? "on" : "off"]}
          size={24}
          color={isChecked ? "primary" : "input-border"}
        />
        <YStack flex={1}>
          <Text weight={isChecked ? "semibold" : "regular"}>{label}</Text>
          {description ? (
            <Text variant="small" color="secondary">
              {description}
            </Text>
          ) : null}
        </YStack>
      </XStack>
    </Touchable>
  );
}

function filterOptions<Value extends string>(
  options: readonly Option<Value>[],
  searchText: string
): readonly Option<Value>[] {
  const query = normaliseSearchText(searchText);
  if (query === "") return options;
  return options.filter(({ label, description, keywords }) =>
    normaliseSearchText([label, description, keywords].join(" ")).includes(query)
  );
}
