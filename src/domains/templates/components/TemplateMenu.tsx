import { type ReactNode, useState } from "react";

import type { TemplateDetail } from "@/api";
import { ActionSheet, IconButton } from "@/components";

import { copyContent, getNewestContent } from "../draft/content";
import { useStartDraft } from "../hooks/useStartDraft";
import { getTemplateTitle } from "../labels";
import type { TemplateAction } from "../queries";
import { TemplateActionSheet } from "./TemplateActionSheet";

export function TemplateMenu({ detail }: { detail: TemplateDetail }): ReactNode {
  const { status, hasDraft } = detail.summary;
  const [isOpen, setIsOpen] = useState(false);
  const [action, setAction] = useState<TemplateAction>();
  const startDraft = useStartDraft("replace");
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Template actions"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={getTemplateTitle(detail.summary)}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            label: "Duplicate",
            icon: "copy-outline",
            onPress: () => void startDraft(copyContent(getNewestContent(detail))),
          },
          status === "archived" && {
            label: "Restore",
            icon: "arrow-undo-outline",
            onPress: () => setAction("restore"),
          },
          status === "published" &&
            hasDraft && {
              label: "Discard draft",
              icon: "close-circle-outline",
              isDestructive: true,
              onPress: () => setAction("discardDraft"),
            },
          status === "published" && {
            label: "Archive",
            icon: "archive-outline",
            isDestructive: true,
            onPress: () => setAction("archive"),
          },
          status === "draft" && {
            label: "Delete",
            icon: "trash-outline",
            isDestructive: true,
            onPress: () => setAction("delete"),
          },
        ]}
      />
      {action && (
        <TemplateActionSheet detail={detail} action={action} onClose={() => setAction(undefined)} />
      )}
    </>
  );
}
