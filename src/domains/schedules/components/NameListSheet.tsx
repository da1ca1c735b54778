import type { ReactNode } from "react";

import { Chip, List, ListRow, Sheet } from "@/components";

interface NameListSheetProps {
  title: string;
  records: readonly { id: string; name: string; active: boolean }[];
  isOpen: boolean;
  onClose: () => void;
}

/** A read-only list of sites or members. */
export function NameListSheet({ records, ...sheetProps }: NameListSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps} isFullHeight>
      <List
        items={records}
        getKey={({ id }) => id}
        rowGap={0}
        renderItem={({ name, active }) => (
          <ListRow
            title={name}
            trailing={!active && <Chip label="Deactivated" icon="pause-circle" />}
          />
        )}
      />
    </Sheet>
  );
}
