import { View } from "@tamagui/core";
import { XStack } from "@tamagui/stacks";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLUMN_STYLE, SPACE } from "@/theme";

import { Icon, type IconName } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

export interface Tab {
  name: string;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  unreadCount?: number;
}

interface TabBarProps {
  tabs: Tab[];
  selectedName: string | undefined;
  onSelect: (name: string) => void;
}

export function TabBar({ tabs, selectedName, onSelect }: TabBarProps): ReactNode {
  return (
    <View
      role="navigation"
      paddingBottom={useSafeAreaInsets().bottom}
      backgroundColor="card"
      borderTopWidth={1}
      borderColor="border"
    >
      <XStack role="tablist" style={COLUMN_STYLE}>
        {tabs.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isSelected={tab.name === selectedName}
            onPress={() => onSelect(tab.name)}
          />
        ))}
      </XStack>
    </View>
  );
}

function TabButton({
  tab,
  isSelected,
  onPress,
}: {
  tab: Tab;
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  const color = isSelected ? "primary" : "secondary";
  return (
    <Touchable
      role="tab"
      aria-label={tab.unreadCount ? `${tab.label}, ${tab.unreadCount} unread` : tab.label}
      aria-selected={isSelected}
      onPress={onPress}
      style={{ flex: 1, alignItems: "center", gap: 2, paddingVertical: SPACE.sm }}
    >
      <View
        position="relative"
        width={52}
        height={32}
        alignItems="center"
        justifyContent="center"
        borderRadius="card"
        backgroundColor={isSelected ? "primary-tint" : "card"}
      >
        <Icon name={isSelected ? tab.selectedIcon : tab.icon} color={color} />
        {tab.unreadCount ? (
          <View
            position="absolute"
            top={2}
            right={10}
            width={10}
            height={10}
            borderRadius="full"
            backgroundColor="danger-fill"
          />
        ) : null}
      </View>
      <Text
        variant="caption"
        weight="semibold"
        color={color}
        letterSpacing={-0.2}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {tab.label}
      </Text>
    </Touchable>
  );
}
