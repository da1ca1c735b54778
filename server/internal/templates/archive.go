package templates

import (
	"context"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/assignments"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/schedules"
)

// ArchiveTemplate withdraws a published template and cancels its upcoming assignments.
func (h Handler) ArchiveTemplate(
	ctx context.Context, request api.ArchiveTemplateRequestObject,
) (api.ArchiveTemplateResponseObject, error) {
	member, err := access.RequireMember(ctx, access.ManagerRoles)
	if err != nil {
		return nil, err
	}
	detail, err := h.changeTemplate(ctx, member, request.ID, func(tx *auditlog.Transaction) error {
		return setArchived(ctx, tx, member, request.ID, true)
	})
	if err != nil {
		return nil, err
	}
	return api.ArchiveTemplate200JSONResponse(detail), nil
}

// RestoreTemplate makes an archived template available again and resumes its schedules.
func (h Handler) RestoreTemplate(
	ctx context.Context, request api.RestoreTemplateRequestObject,
) (api.RestoreTemplateResponseObject, error) {
	member, err := access.RequireMember(ctx, access.ManagerRoles)
	if err != nil {
		return nil, err
	}
	detail, err := h.changeTemplate(ctx, member, request.ID, func(tx *auditlog.Transaction) error {
		return setArchived(ctx, tx, member, request.ID, false)
	})
	if err != nil {
		return nil, err
	}
	return api.RestoreTemplate200JSONResponse(detail), nil
}

func setArchived(
	ctx context.Context, tx *auditlog.Transaction, member access.Member, templateID uuid.UUID, isArchived bool,
) error {
	if err := assignments.LockScheduling(ctx, tx); err != nil {
		return err
	}
	template, err := lockTemplate(ctx, tx, member, templateID)
	if err != nil {
		return err
	}
	wasArchived := template.ArchivedAt != nil
	if wasArchived == isArchived {
		return nil
	}
	if err := checkPublished(template); err != nil {
		return err
	}
	if err := schedules.CheckTemplateAccess(ctx, tx.Queries, member, templateID); err != nil {
		return err
	}
	template.ArchivedAt = nil
	if isArchived {
		template.ArchivedAt = &tx.Now
	}
	diff := auditlog.Diff{"archived": {From: wasArchived, To: isArchived}}
	if err := updateTemplate(ctx, tx, template, auditlog.ActionUpdated, diff); err != nil {
		return err
	}
	return schedules.Reconcile(ctx, tx, schedules.Scope{TemplateID: templateID})
}
