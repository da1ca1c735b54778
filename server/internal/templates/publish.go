package templates

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
	"roundmark/server/internal/ids"
	"roundmark/server/internal/media"
)

// PublishTemplate freezes the draft as the template's next version.
func (h Handler) PublishTemplate(
	ctx context.Context, request api.PublishTemplateRequestObject,
) (api.PublishTemplateResponseObject, error) {
	member, err := access.RequireMember(ctx, access.ManagerRoles)
	if err != nil {
		return nil, err
	}
	detail, err := h.changeTemplate(ctx, member, request.ID, func(tx *auditlog.Transaction) error {
		return publishDraft(ctx, tx, member, request.ID, request.Body.Revision)
	})
	if err != nil {
		return nil, err
	}
	return api.PublishTemplate200JSONResponse(detail), nil
}

func publishDraft(
	ctx context.Context, tx *auditlog.Transaction, member access.Member, templateID uuid.UUID, revision int,
) error {
	template, err := lockTemplate(ctx, tx, member, templateID)
	if err != nil {
		return err
	}
	if err := checkNotArchived(template); err != nil {
		return err
	}
	if err := checkRevision(template, revision); err != nil {
		return err
	}
	newest, err := tx.GetNewestTemplateVersion(ctx, templateID)
	if err != nil {
		return fmt.Errorf("get draft of template %s: %w", templateID, err)
	}
	if newest.PublishedAt != nil {
		return nil
	}
	content, err := prepareContent(ctx, tx.Queries, newest)
	if err != nil {
		return err
	}
	changes := []api.TemplateChange{}
	if template.PublishedVersionID != nil {
		previous, err := LoadVersion(ctx, tx.Queries, *template.PublishedVersionID)
		if err != nil {
			return err
		}
		replaceChangedTrainingIDs(previous.Content, content)
		changes = listChanges(previous.Content, content)
	}
	template.PublishedVersionID = new(ids.New())
	if err := freezeDraft(ctx, tx, template, content, changes); err != nil {
		return err
	}
	return updateTemplate(ctx, tx, template, auditlog.ActionPublished, auditlog.Diff{
		"name": {To: content.Name}, "version": {To: newest.Version}, "versionId": {To: template.PublishedVersionID},
	})
}

// prepareContent returns the content of draft in the form that is published, or its errors.
func prepareContent(
	ctx context.Context, queries *database.Queries, draft database.TemplateVersion,
) (api.TemplateContent, error) {
	content, err := decodeContent(draft)
	if err != nil {
		return content, err
	}
	normaliseContent(&content)

	var mediaURLs []string
	for _, item := range iterateTraining(content) {
		mediaURLs = append(mediaURLs, item.MediaURL)
	}
	contentTypesByURL, err := media.FindTrainingFiles(ctx, queries, draft.OrgID, mediaURLs)
	if err != nil {
		return content, err
	}
	if fieldErrors := validateContent(content, contentTypesByURL); len(fieldErrors) > 0 {
		err := apperror.NewValidationError("template_invalid",
			"draft has %d errors, starting with %s at %s", len(fieldErrors), fieldErrors[0].Code, fieldErrors[0].Path)
		err.FieldErrors = fieldErrors
		return content, err
	}
	return content, replaceCopiedStepIDs(ctx, queries, draft, content)
}

func freezeDraft(
	ctx context.Context, tx *auditlog.Transaction, template database.Template,
	content api.TemplateContent, changes []api.TemplateChange,
) error {
	contentJSON, err := json.Marshal(content)
	if err != nil {
		return fmt.Errorf("encode content: %w", err)
	}
	changesJSON, err := json.Marshal(changes)
	if err != nil {
		return fmt.Errorf("encode changes: %w", err)
	}
	err = tx.PublishTemplateDraft(ctx, database.PublishTemplateDraftParams{
		TemplateID:  template.ID,
		VersionID:   *template.PublishedVersionID,
		Content:     contentJSON,
		Changes:     changesJSON,
		PublishedBy: *tx.MemberID,
		Now:         tx.Now,
	})
	if err != nil {
		return fmt.Errorf("publish draft of template %s: %w", template.ID, err)
	}
	return nil
}
