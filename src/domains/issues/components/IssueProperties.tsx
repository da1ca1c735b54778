import { type ReactNode, useState } from "react";

import { describeError, type Issue, type IssueUpdate } from "@/api";
import { PropertyRow, RowGroup, SelectSheet, showToast } from "@/components";
import { MANAGER_ROLES, useHasRole, useNowMs } from "@/domains/session";
import { formatDay, getLocalDate } from "@/utils/dates";

import { SEVERITY_CHIPS, SEVERITY_OPTIONS } from "../labels";
import { useUpdateIssue } from "../queries";
import { isPastDue } from "../statusRules";
import { DueDateSheet } from "./DueDateSheet";
import { OwnerSheet } from "./OwnerSheet";

const ERROR_MESSAGES = {
  issue_owner_invalid: "That person no longer has access to this site.",
  issue_verified: "This issue has been verified, so it can't be changed.",
};

type Property = "owner" | "dueDate" | "severity";

/** The owner, due date and severity. A manager can change them until the issue is verified. */
export function IssueProperties({
  issue,
  isUnsent,
}: {
  issue: Issue;
  isUnsent: boolean;
}): ReactNode {
  const nowMs = useNowMs();
  const isEditable = useHasRole(MANAGER_ROLES) && issue.status !== "verified" && !isUnsent;
  const updateIssue = useUpdateIssue(issue.id);
  const [openProperty, setOpenProperty] = useState<Property>();
  const pendingUpdate = updateIssue.isPending ? updateIssue.variables : {};
  const today = getLocalDate(nowMs, issue.siteTimeZone);
  const closeSheet = (): void => setOpenProperty(undefined);

  async function saveUpdate(update: IssueUpdate): Promise<void> {
    try {
      await updateIssue.mutateAsync(update);
    } catch (error) {
      showToast(`Not saved. ${describeError(error, ERROR_MESSAGES)}`, { isError: true });
    }
  }

  return (
    <>
      <RowGroup>
        <PropertyRow
          icon="person-outline"
          label="Owner"
          value={issue.ownerName ?? "No owner"}
          isSaving={"ownerId" in pendingUpdate || "clearOwner" in pendingUpdate}
          onPress={isEditable ? () => setOpenProperty("owner") : undefined}
        />
        <PropertyRow
          icon="calendar-outline"
          label="Due"
          value={issue.dueDate ? formatDay(issue.dueDate, today) : "No date"}
          valueColor={isPastDue(issue, nowMs) ? "danger" : undefined}
          isSaving={"dueDate" in pendingUpdate || "clearDueDate" in pendingUpdate}
          onPress={isEditable ? () => setOpenProperty("dueDate") : undefined}
        />
        {isEditable && (
          <PropertyRow
            icon="flag-outline"
            label="Severity"
            value={SEVERITY_CHIPS[issue.severity].label}
            isSaving={"severity" in pendingUpdate}
            onPress={() => setOpenProperty("severity")}
          />
        )}
      </RowGroup>
      {openProperty === "owner" && (
        <OwnerSheet issue={issue} onChange={saveUpdate} onClose={closeSheet} />
      )}
      <DueDateSheet
        isOpen={openProperty === "dueDate"}
        dueDate={issue.dueDate}
        today={today}
        onChange={saveUpdate}
        onClose={closeSheet}
      />
      <SelectSheet
        isOpen={openProperty === "severity"}
        label="Severity"
        options={SEVERITY_OPTIONS}
        value={issue.severity}
        onChange={(severity) => saveUpdate({ severity })}
        onClose={closeSheet}
      />
    </>
  );
}
