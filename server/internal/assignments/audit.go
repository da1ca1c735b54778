package assignments

import (
	"github.com/google/uuid"

	"roundmark/server/internal/api"
	"roundmark/server/internal/auditlog"
)

func buildAuditEntry(siteID, assignmentID uuid.UUID, action auditlog.Action, diff auditlog.Diff) auditlog.Entry {
	return auditlog.Entry{
		SiteID: siteID, Entity: auditlog.EntityAssignment, EntityID: assignmentID, Action: action, Diff: diff,
	}
}

func recordCreation(tx *auditlog.Transaction, draft Draft) {
	diff := auditlog.Diff{"dueAt": {To: draft.DueAt}, "templateVersionId": {To: draft.TemplateVersionID}}
	if draft.AssigneeID != nil {
		diff["assigneeId"] = auditlog.Change{To: draft.AssigneeID}
	}
	tx.RecordChange(buildAuditEntry(draft.SiteID, draft.ID, auditlog.ActionCreated, diff))
}

func recordCancellation(tx *auditlog.Transaction, cancellation Cancellation, cause api.CancelCause, reason string) {
	assignment := cancellation.Assignment
	diff := auditlog.Diff{"cancelCause": {To: cause}}
	if reason != "" {
		diff["cancelReason"] = auditlog.Change{To: reason}
	}
	if replacement := cancellation.Replacement; replacement != nil {
		diff["replacedById"] = auditlog.Change{To: replacement.ID}
		diff.AddChange("assigneeId", assignment.AssigneeID, replacement.AssigneeID)
	}
	action := auditlog.ActionCancelled
	switch {
	case assignment.CancelledAt != nil:
		action = auditlog.ActionUpdated
	case cause == api.CancelCauseReassigned:
		action = auditlog.ActionReassigned
	}
	tx.RecordChange(buildAuditEntry(assignment.SiteID, assignment.ID, action, diff))
}
