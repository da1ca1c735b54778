import { YStack } from "@tamagui/stacks";
import { type ReactNode, useRef } from "react";
import { Platform } from "react-native";

import type { IconName } from "../ui/Icon";
import { ListRow } from "../ui/ListRow";
import { Sheet } from "./Sheet";

export interface SheetAction {
  label: string;
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  isOpen: boolean;
  title: string;
  /** `false` entries are left out. */
  actions: (SheetAction | false)[];
  onClose: () => void;
}

/** A menu. It closes before the chosen action runs, so the action may open another sheet. */
export function ActionSheet({ isOpen, title, actions, onClose }: ActionSheetProps): ReactNode {
  const chosenAction = useRef<SheetAction>(undefined);

  function runChosenAction(): void {
    const action = chosenAction.current;
    chosenAction.current = undefined;
    action?.onPress();
  }

  function chooseAction(action: SheetAction): void {
    chosenAction.current = action;
    onClose();
    // iOS cannot present a system picker until the sheet is dismissed.
    if (Platform.OS !== "ios") runChosenAction();
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose} onDismiss={runChosenAction}>
      <YStack>
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <ListRow
              key={action.label}
              title={action.label}
              subtitle={action.description}
              icon={action.icon}
              tone={action.isDestructive ? "danger" : "primary"}
              trailing={null}
              onPress={() => chooseAction(action)}
            />
          ))}
      </YStack>
    </Sheet>
  );
}
