import { YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { Chip, type IconName, isLongList, List, ListRow, Sheet } from "@/components";

interface NamedRecord {
  id: string;
  name: string;
  active: boolean;
}

interface NameListSheetProps {
  title: string;
  icon: IconName;
  records: readonly NamedRecord[];
  isOpen: boolean;
  onClose: () => void;
}

/** A read-only list of sites or members. */
export function NameListSheet({ icon, records, ...sheetProps }: NameListSheetProps): ReactNode {
  function renderRecord({ id, name, active }: NamedRecord): ReactNode {
    const chip = !active && <Chip label="Deactivated" icon="pause-circle" />;
    return <ListRow key={id} title={name} icon={icon} trailing={chip} />;
  }

  return (
    <Sheet {...sheetProps} isFullHeight={isLongList(records)}>
      {isLongList(records) ? (
        <List items={records} getKey={({ id }) => id} rowGap={0} renderItem={renderRecord} />
      ) : (
        <YStack>{records.map(renderRecord)}</YStack>
      )}
    </Sheet>
  );
}
