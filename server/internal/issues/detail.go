package issues

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/media"
	"roundmark/server/internal/scoring"
	"roundmark/server/internal/templates"
)

const maxRepeatCount = 500

// GetIssue returns an issue with its evidence, comments, activity and repeats.
func (h Handler) GetIssue(ctx context.Context, request api.GetIssueRequestObject) (api.GetIssueResponseObject, error) {
	member, err := access.RequireMember(ctx, access.AllRoles)
	if err != nil {
		return nil, err
	}
	detail, err := h.readDetail(ctx, member, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetIssue200JSONResponse(detail), nil
}

// readDetail checks the member's access to the issue and reads its detail from one snapshot.
func (h Handler) readDetail(ctx context.Context, member access.Member, issueID uuid.UUID) (api.IssueDetail, error) {
	var detail api.IssueDetail
	err := database.ReadSnapshot(ctx, h.Pool, func(queries *database.Queries) error {
		summary, err := queries.GetIssueSummary(ctx, issueID)
		if err != nil {
			return fmt.Errorf("get issue %s: %w", issueID, err)
		}
		if err := member.CheckSite(summary.OrgID, summary.SiteID); err != nil {
			return err
		}
		detail, err = loadDetail(ctx, queries, summary)
		return err
	})
	return detail, err
}

func loadDetail(
	ctx context.Context, queries *database.Queries, summary database.IssueSummary,
) (api.IssueDetail, error) {
	detail := api.IssueDetail{Issue: toAPIIssue(summary)}
	photos, err := queries.ListIssueDetailPhotos(ctx, database.ListIssueDetailPhotosParams{
		IssueID: summary.ID, RunID: summary.SourceRunID, StepID: summary.SourceStepID,
	})
	if err != nil {
		return detail, fmt.Errorf("list photos of issue %s: %w", summary.ID, err)
	}
	var photosByCommentID map[uuid.UUID][]database.Photo
	detail.Photos, photosByCommentID = partitionPhotos(photos)

	if detail.Comments, err = listComments(ctx, queries, summary.ID, photosByCommentID); err != nil {
		return detail, err
	}
	if detail.Activity, err = listActivity(ctx, queries, detail.Issue); err != nil {
		return detail, err
	}
	if detail.Repeats, err = listRepeats(ctx, queries, summary.ID); err != nil {
		return detail, err
	}
	if detail.Issue.Source != nil {
		detail.SourceAnswer, err = loadSourceAnswer(ctx, queries, *detail.Issue.Source)
	}
	return detail, err
}

// partitionPhotos separates the issue's own photos from those of its comments.
func partitionPhotos(photos []database.Photo) ([]api.Photo, map[uuid.UUID][]database.Photo) {
	issuePhotos, photosByCommentID := []api.Photo{}, map[uuid.UUID][]database.Photo{}
	for _, photo := range photos {
		if photo.CommentID == nil {
			issuePhotos = append(issuePhotos, media.ToAPIPhoto(photo))
		} else {
			photosByCommentID[*photo.CommentID] = append(photosByCommentID[*photo.CommentID], photo)
		}
	}
	return issuePhotos, photosByCommentID
}

func listComments(
	ctx context.Context, queries *database.Queries, issueID uuid.UUID, photosByCommentID map[uuid.UUID][]database.Photo,
) ([]api.IssueComment, error) {
	rows, err := queries.ListIssueDetailComments(ctx, issueID)
	if err != nil {
		return nil, fmt.Errorf("list comments of issue %s: %w", issueID, err)
	}
	return database.MapRows(rows, func(row database.ListIssueDetailCommentsRow) api.IssueComment {
		return api.IssueComment{
			ID:         row.ID,
			AuthorID:   row.AuthorID,
			AuthorName: row.AuthorName,
			Text:       row.Text,
			CreatedAt:  row.CreatedAt,
			Photos:     database.MapRows(photosByCommentID[row.ID], media.ToAPIPhoto),
		}
	}), nil
}

func listRepeats(ctx context.Context, queries *database.Queries, issueID uuid.UUID) ([]api.IssueRepeat, error) {
	rows, err := queries.ListIssueRepeats(ctx, database.ListIssueRepeatsParams{ID: issueID, MaxCount: maxRepeatCount})
	if err != nil {
		return nil, fmt.Errorf("list repeats of issue %s: %w", issueID, err)
	}
	return database.MapRows(rows, func(row database.ListIssueRepeatsRow) api.IssueRepeat {
		return api.IssueRepeat{
			ID:           row.ID,
			Status:       api.IssueStatus(row.Status),
			Severity:     api.Severity(row.Severity),
			ReporterName: row.ReporterName,
			CreatedAt:    row.CreatedAt,
		}
	}), nil
}

func loadSourceAnswer(
	ctx context.Context, queries *database.Queries, source api.IssueSource,
) (*api.IssueSourceAnswer, error) {
	answer, err := queries.GetIssueSourceAnswer(ctx, database.GetIssueSourceAnswerParams{
		RunID: source.RunID, StepID: source.StepID,
	})
	if err != nil {
		return nil, fmt.Errorf("get answer to step %s of run %s: %w", source.StepID, source.RunID, err)
	}
	version, err := templates.LoadVersion(ctx, queries, answer.TemplateVersionID)
	if err != nil {
		return nil, err
	}
	step, found := version.StepsByID[source.StepID]
	if !found {
		return nil, fmt.Errorf("template version %s has no step %s", version.ID, source.StepID)
	}
	return &api.IssueSourceAnswer{
		Prompt:          step.Prompt,
		AnswerText:      scoring.FormatResponse(*step, scoring.Response{Value: answer.Value, NA: answer.Na}),
		Note:            answer.Note,
		RunCompleted:    answer.RunCompleted,
		AfterCompletion: answer.RunCompleted && !answer.NonConformity && !source.AnswerChanged,
	}, nil
}
