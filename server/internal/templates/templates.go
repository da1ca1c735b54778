package templates

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
)

// initialRevision is the revision of a template before its first draft is saved.
const initialRevision = 0

// CreateTemplate stores a template with its first draft.
func (h Handler) CreateTemplate(
	ctx context.Context, request api.CreateTemplateRequestObject,
) (api.CreateTemplateResponseObject, error) {
	member, err := access.RequireMember(ctx, access.ManagerRoles)
	if err != nil {
		return nil, err
	}
	detail, err := h.changeTemplate(ctx, member, request.Body.ID, func(tx *auditlog.Transaction) error {
		return insertTemplate(ctx, tx, member, *request.Body)
	})
	if err != nil {
		return nil, err
	}
	return api.CreateTemplate201JSONResponse(detail), nil
}

// DeleteTemplate deletes a template that was never published.
func (h Handler) DeleteTemplate(
	ctx context.Context, request api.DeleteTemplateRequestObject,
) (api.DeleteTemplateResponseObject, error) {
	member, err := access.RequireMember(ctx, access.ManagerRoles)
	if err != nil {
		return nil, err
	}
	err = auditlog.RunTransaction(ctx, h.Pool, member.ToActor(), h.Clock.Now(),
		func(tx *auditlog.Transaction) error { return deleteTemplate(ctx, tx, member, request.ID) })
	if err != nil {
		return nil, err
	}
	return api.DeleteTemplate204Response{}, nil
}

func insertTemplate(
	ctx context.Context, tx *auditlog.Transaction, member access.Member, input api.TemplateInput,
) error {
	err := tx.CreateTemplateIfAbsent(ctx, database.CreateTemplateIfAbsentParams{
		ID: input.ID, OrgID: member.OrgID, CreatedBy: member.ID, Now: tx.Now,
	})
	if err != nil {
		return fmt.Errorf("create template %s: %w", input.ID, err)
	}
	return saveDraft(ctx, tx, member, input.ID, api.TemplateDraftInput{Revision: initialRevision, Content: input.Content})
}

func deleteTemplate(ctx context.Context, tx *auditlog.Transaction, member access.Member, templateID uuid.UUID) error {
	template, err := lockTemplate(ctx, tx, member, templateID)
	if err != nil {
		return err
	}
	// A published template may have runs on a phone that is offline.
	if template.PublishedVersionID != nil {
		return apperror.NewConflictError("template_published", "template %s has a published version", templateID)
	}
	if err := tx.DeleteTemplate(ctx, templateID); err != nil {
		return fmt.Errorf("delete template %s: %w", templateID, err)
	}
	tx.RecordChange(auditlog.Entry{Entity: auditlog.EntityTemplate, EntityID: templateID, Action: auditlog.ActionDeleted})
	return nil
}

// changeTemplate runs change and reads the result in one transaction, so the returned revision is
// never that of a later editor.
func (h Handler) changeTemplate(
	ctx context.Context, member access.Member, templateID uuid.UUID, change func(*auditlog.Transaction) error,
) (api.TemplateDetail, error) {
	var detail api.TemplateDetail
	err := auditlog.RunTransaction(ctx, h.Pool, member.ToActor(), h.Clock.Now(),
		func(tx *auditlog.Transaction) error {
			err := change(tx)
			if err != nil {
				return err
			}
			detail, err = loadDetail(ctx, tx.Queries, member, templateID, tx.Now)
			return err
		})
	return detail, err
}

// loadTemplate returns a template of member's organisation.
func loadTemplate(
	ctx context.Context, queries *database.Queries, member access.Member, templateID uuid.UUID,
) (database.Template, error) {
	template, err := queries.GetTemplateByID(ctx, templateID)
	if err != nil {
		return template, fmt.Errorf("get template %s: %w", templateID, err)
	}
	return template, member.CheckOrganisation(template.OrgID)
}

// lockTemplate returns a template of member's organisation, locked against other editors.
func lockTemplate(
	ctx context.Context, tx *auditlog.Transaction, member access.Member, templateID uuid.UUID,
) (database.Template, error) {
	template, err := tx.LockTemplateForEdit(ctx, templateID)
	if err != nil {
		return template, fmt.Errorf("lock template %s: %w", templateID, err)
	}
	return template, member.CheckOrganisation(template.OrgID)
}

// updateTemplate stores the fields of a locked template with their audit entry.
func updateTemplate(
	ctx context.Context, tx *auditlog.Transaction, template database.Template, action auditlog.Action, diff auditlog.Diff,
) error {
	err := tx.UpdateTemplate(ctx, database.UpdateTemplateParams{
		ID:                 template.ID,
		Revision:           template.Revision,
		PublishedVersionID: template.PublishedVersionID,
		ArchivedAt:         template.ArchivedAt,
		UpdatedBy:          tx.MemberID,
		Now:                tx.Now,
	})
	if err != nil {
		return fmt.Errorf("update template %s: %w", template.ID, err)
	}
	tx.RecordChange(auditlog.Entry{Entity: auditlog.EntityTemplate, EntityID: template.ID, Action: action, Diff: diff})
	return nil
}

func checkPublished(template database.Template) error {
	if template.PublishedVersionID == nil {
		return apperror.NewConflictError("template_not_published", "template %s has no published version", template.ID)
	}
	return nil
}

func checkNotArchived(template database.Template) error {
	if template.ArchivedAt != nil {
		return apperror.NewConflictError("template_archived", "template %s is archived", template.ID)
	}
	return nil
}

func checkRevision(template database.Template, revision int) error {
	if revision != template.Revision {
		return apperror.NewConflictError("draft_conflict",
			"revision %d is not the current revision %d", revision, template.Revision)
	}
	return nil
}
