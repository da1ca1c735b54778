import { type ReactNode, useState } from "react";

import { ConfirmSheet } from "@/components";

interface DeletePhotoSheetProps {
  /** A rejection is shown to the user. */
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

export function DeletePhotoSheet({ onConfirm, onClose }: DeletePhotoSheetProps): ReactNode {
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <ConfirmSheet
      isOpen
      title="Delete this photo?"
      message="This can't be undone."
      cancelLabel="Keep it"
      confirmLabel="Delete"
      isDestructive
      errorMessage={hasFailed ? "The photo couldn't be deleted. Try again." : undefined}
      onConfirm={() => onConfirm().catch(() => setHasFailed(true))}
      onClose={onClose}
    />
  );
}
