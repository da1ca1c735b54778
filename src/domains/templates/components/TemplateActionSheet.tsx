import { router } from "expo-router";
import type { ReactNode } from "react";

import { describeError, type TemplateDetail } from "@/api";
import { ConfirmSheet, showToast } from "@/components";
import { formatCount } from "@/utils/numbers";

import { type TemplateAction, useTemplateAction } from "../queries";

const ERROR_MESSAGES = {
  site_forbidden: "This affects sites that you don't manage. Ask an admin to do it.",
  template_published: "Someone has published this template, so it can only be archived.",
  draft_conflict: "The draft has changed since you opened this page. Refresh and check it first.",
};

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  successMessage: string;
  isDestructive?: boolean;
}

interface TemplateActionSheetProps {
  detail: TemplateDetail;
  action: TemplateAction;
  onClose: () => void;
}

/** Confirms `action`, then carries it out. */
export function TemplateActionSheet({
  detail,
  action,
  onClose,
}: TemplateActionSheetProps): ReactNode {
  const mutation = useTemplateAction(detail.summary);
  const { successMessage, ...confirmation } = listConfirmations(detail)[action];

  function finishAction(): void {
    onClose();
    showToast(successMessage);
    if (action === "delete") router.dismissTo("/manager/templates");
  }

  return (
    <ConfirmSheet
      {...confirmation}
      isOpen
      isLoading={mutation.isPending}
      errorMessage={mutation.error ? describeError(mutation.error, ERROR_MESSAGES) : undefined}
      onConfirm={() => mutation.mutate(action, { onSuccess: finishAction })}
      onClose={onClose}
    />
  );
}

function listConfirmations(detail: TemplateDetail): Record<TemplateAction, Confirmation> {
  const version = `version ${detail.summary.publishedVersion}`;
  return {
    reissue: {
      title: `Reissue ${formatCount(detail.outdatedAssignmentCount, "assignment")}?`,
      message: `Upcoming assignments that nobody has started move to ${version}. Started and overdue ones keep their version.`,
      confirmLabel: "Reissue",
      successMessage: `Upcoming assignments now use ${version}`,
    },
    discardDraft: {
      title: "Discard the draft?",
      message: `Every change since ${version} is deleted. This can't be undone.`,
      confirmLabel: "Discard",
      successMessage: "Draft discarded",
      isDestructive: true,
    },
    archive: {
      title: "Archive this template?",
      message:
        "Its upcoming assignments are cancelled. Its history stays, and you can restore it later.",
      confirmLabel: "Archive",
      successMessage: "Template archived",
      isDestructive: true,
    },
    restore: {
      title: "Restore this template?",
      message: "Its active schedules start issuing assignments again.",
      confirmLabel: "Restore",
      successMessage: "Template restored",
    },
    delete: {
      title: "Delete this template?",
      message: "It was never published, so no one has used it. This can't be undone.",
      confirmLabel: "Delete",
      successMessage: "Template deleted",
      isDestructive: true,
    },
  };
}
