package templates

import (
	"context"
	"encoding/json"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
	"roundmark/server/internal/ids"
)

// SaveTemplateDraft replaces the template's draft, or starts the next one.
func (h Handler) SaveTemplateDraft(
	ctx context.Context, request api.SaveTemplateDraftRequestObject,
) (api.SaveTemplateDraftResponseObject, error) {
	member, err := access.RequireMember(ctx, access.ManagerRoles)
	if err != nil {
		return nil, err
	}
	var summary database.TemplateSummary
	err = auditlog.RunTransaction(ctx, h.Pool, member.ToActor(), h.Clock.Now(),
		func(tx *auditlog.Transaction) error {
			if err := saveDraft(ctx, tx, member, request.ID, *request.Body); err != nil {
				return err
			}
			summary, err = tx.GetTemplateSummary(ctx, request.ID)
			return err
		})
	if err != nil {
		return nil, err
	}
	return api.SaveTemplateDraft200JSONResponse(toAPISummary(summary)), nil
}

// DiscardTemplateDraft returns a template to its published version.
func (h Handler) DiscardTemplateDraft(
	ctx context.Context, request api.DiscardTemplateDraftRequestObject,
) (api.DiscardTemplateDraftResponseObject, error) {
	member, err := access.RequireMember(ctx, access.ManagerRoles)
	if err != nil {
		return nil, err
	}
	detail, err := h.changeTemplate(ctx, member, request.ID, func(tx *auditlog.Transaction) error {
		return discardDraft(ctx, tx, member, request.ID, request.Params.Revision)
	})
	if err != nil {
		return nil, err
	}
	return api.DiscardTemplateDraft200JSONResponse(detail), nil
}

func saveDraft(
	ctx context.Context, tx *auditlog.Transaction, member access.Member,
	templateID uuid.UUID, input api.TemplateDraftInput,
) error {
	if err := CheckStepCount(CountSteps(input.Content)); err != nil {
		return err
	}
	contentJSON, err := json.Marshal(input.Content)
	if err != nil {
		return fmt.Errorf("encode content: %w", err)
	}
	template, err := lockTemplate(ctx, tx, member, templateID)
	if err != nil {
		return err
	}
	// A retry after a lost response has an old revision, but there is nothing to overwrite.
	isStored, err := tx.IsNewestTemplateContent(ctx, database.IsNewestTemplateContentParams{
		TemplateID: templateID, Content: contentJSON,
	})
	if err != nil {
		return fmt.Errorf("compare content of template %s: %w", templateID, err)
	}
	if isStored {
		return nil
	}
	if err := checkNotArchived(template); err != nil {
		return err
	}
	if err := checkRevision(template, input.Revision); err != nil {
		return err
	}
	return writeDraft(ctx, tx, template, input.Content, contentJSON)
}

func writeDraft(
	ctx context.Context, tx *auditlog.Transaction, template database.Template,
	content api.TemplateContent, contentJSON []byte,
) error {
	draft := database.UpsertTemplateDraftParams{
		ID:         ids.New(),
		OrgID:      template.OrgID,
		TemplateID: template.ID,
		Name:       strings.TrimSpace(content.Name),
		Category:   string(content.Category),
		StepCount:  CountSteps(content),
		Content:    contentJSON,
		UpdatedBy:  *tx.MemberID,
		Now:        tx.Now,
	}
	if err := tx.UpsertTemplateDraft(ctx, draft); err != nil {
		return fmt.Errorf("save draft of template %s: %w", template.ID, err)
	}
	action := auditlog.ActionUpdated
	if template.Revision == initialRevision {
		action = auditlog.ActionCreated
	}
	template.Revision++
	return updateTemplate(ctx, tx, template, action, auditlog.Diff{
		"name": {To: draft.Name}, "stepCount": {To: draft.StepCount}, "revision": {To: template.Revision},
	})
}

func discardDraft(
	ctx context.Context, tx *auditlog.Transaction, member access.Member, templateID uuid.UUID, revision int,
) error {
	template, err := lockTemplate(ctx, tx, member, templateID)
	if err != nil {
		return err
	}
	if err := checkPublished(template); err != nil {
		return err
	}
	summary, err := tx.GetTemplateSummary(ctx, templateID)
	if err != nil {
		return fmt.Errorf("get template %s: %w", templateID, err)
	}
	if !summary.HasDraft {
		return nil
	}
	if err := checkRevision(template, revision); err != nil {
		return err
	}
	if err := tx.DeleteTemplateDraft(ctx, templateID); err != nil {
		return fmt.Errorf("delete draft of template %s: %w", templateID, err)
	}
	template.Revision++
	return updateTemplate(ctx, tx, template, auditlog.ActionUpdated, auditlog.Diff{"hasDraft": {From: true, To: false}})
}
