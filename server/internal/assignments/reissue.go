package assignments

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
)

// ReissueAssignments moves a template's unstarted future assignments to its published version.
func (h Handler) ReissueAssignments(
	ctx context.Context, request api.ReissueAssignmentsRequestObject,
) (api.ReissueAssignmentsResponseObject, error) {
	member, err := access.RequireMember(ctx, access.ManagerRoles)
	if err != nil {
		return nil, err
	}
	var issued []Draft
	err = auditlog.RunTransaction(ctx, h.Pool, member.ToActor(), h.Clock.Now(), func(tx *auditlog.Transaction) error {
		if err := LockScheduling(ctx, tx); err != nil {
			return err
		}
		cancellations, err := planReissue(ctx, tx.Queries, member, request.ID, tx.Now)
		if err != nil {
			return err
		}
		for _, cancellation := range cancellations {
			if err := member.CheckSite(tx.OrgID, cancellation.Assignment.SiteID); err != nil {
				return err
			}
		}
		issued, err = ApplyChanges(ctx, tx, ChangeSet{Cancellations: cancellations, Cause: api.CancelCauseReissued})
		return err
	})
	if err != nil {
		return nil, err
	}
	return api.ReissueAssignments200JSONResponse{AssignmentCount: len(issued)}, nil
}

func planReissue(
	ctx context.Context, queries *database.Queries, member access.Member, templateID uuid.UUID, now time.Time,
) ([]Cancellation, error) {
	template, err := queries.GetTemplateToSchedule(ctx, templateID)
	if err != nil {
		return nil, fmt.Errorf("get template %s: %w", templateID, err)
	}
	if err := member.CheckOrganisation(template.OrgID); err != nil {
		return nil, err
	}
	if template.PublishedVersionID == nil {
		return nil, nil
	}
	outdated, err := queries.ListReissuableAssignments(ctx, database.ListReissuableAssignmentsParams{
		OrgID: member.OrgID, TemplateID: templateID, PublishedVersionID: *template.PublishedVersionID, Now: now,
	})
	if err != nil {
		return nil, fmt.Errorf("list outdated assignments of template %s: %w", templateID, err)
	}
	return database.MapRows(outdated, func(assignment database.Assignment) Cancellation {
		replacement := buildReplacement(assignment)
		replacement.TemplateVersionID = *template.PublishedVersionID
		return Cancellation{Assignment: assignment, Replacement: replacement}
	}), nil
}
