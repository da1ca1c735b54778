package runs

import (
	"context"
	"encoding/hex"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/database"
	"roundmark/server/internal/media"
)

const (
	// recentRunAge is how long a completed run stays in its performer's working set.
	recentRunAge = 7 * 24 * time.Hour
	// maxPerformerRunCount limits a working set's runs under way, and its recently completed ones.
	maxPerformerRunCount = 100
)

// GetRun returns a run at one of the caller's sites.
func (h Handler) GetRun(ctx context.Context, request api.GetRunRequestObject) (api.GetRunResponseObject, error) {
	member, err := access.RequireMember(ctx, access.AllRoles)
	if err != nil {
		return nil, err
	}
	var run api.Run
	// One snapshot, so that the revision describes exactly these answers.
	err = database.ReadSnapshot(ctx, h.Pool, func(queries *database.Queries) error {
		run, err = loadRun(ctx, queries, member, request.ID)
		return err
	})
	if err != nil {
		return nil, err
	}
	return api.GetRun200JSONResponse(run), nil
}

// ListWorkingSet returns the member's runs that are under way or recently completed, and the runs
// of assignments, without those at sites that the member has left.
func ListWorkingSet(
	ctx context.Context, queries *database.Queries, member access.Member, assignments []api.Assignment, now time.Time,
) ([]api.RunSummary, error) {
	runIDs, err := queries.ListPerformerRunIDs(ctx, database.ListPerformerRunIDsParams{
		PerformerID: member.ID, CompletedSince: now.Add(-recentRunAge), MaxCount: maxPerformerRunCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list runs of member %s: %w", member.ID, err)
	}
	for _, assignment := range assignments {
		if assignment.StartedAt != nil {
			runIDs = append(runIDs, assignment.ID)
		}
	}
	rows, err := queries.ListRunSummaryRows(ctx, runIDs)
	if err != nil {
		return nil, fmt.Errorf("list %d run summaries: %w", len(runIDs), err)
	}
	rows = slices.DeleteFunc(rows, func(row database.ListRunSummaryRowsRow) bool {
		return member.CheckSite(row.Run.OrgID, row.Run.SiteID) != nil
	})
	return database.MapRows(rows, ToAPISummary), nil
}

func loadRun(ctx context.Context, queries *database.Queries, member access.Member, runID uuid.UUID) (api.Run, error) {
	rows, err := queries.ListRunSummaryRows(ctx, []uuid.UUID{runID})
	if err != nil {
		return api.Run{}, fmt.Errorf("get run %s: %w", runID, err)
	}
	if len(rows) == 0 {
		return api.Run{}, apperror.NewNotFoundError("not_found", "run %s does not exist", runID)
	}
	if err := member.CheckSite(rows[0].Run.OrgID, rows[0].Run.SiteID); err != nil {
		return api.Run{}, err
	}
	answers, err := queries.ListAuthoredAnswers(ctx, runID)
	if err != nil {
		return api.Run{}, fmt.Errorf("list answers of run %s: %w", runID, err)
	}
	photos, err := queries.ListStoredRunPhotos(ctx, runID)
	if err != nil {
		return api.Run{}, fmt.Errorf("list photos of run %s: %w", runID, err)
	}
	corrections, err := queries.ListAuthoredCorrections(ctx, runID)
	if err != nil {
		return api.Run{}, fmt.Errorf("list corrections of run %s: %w", runID, err)
	}
	photos = slices.DeleteFunc(photos, func(photo database.Photo) bool { return !IsReportPhoto(photo) })
	return api.Run{
		Summary:     ToAPISummary(rows[0]),
		Answers:     database.MapRows(answers, ToAPIAnswer),
		Photos:      database.MapRows(photos, media.ToAPIPhoto),
		Corrections: database.MapRows(corrections, toAPICorrection),
	}, nil
}

// ToAPISummary returns row as the API describes a run in a list.
func ToAPISummary(row database.ListRunSummaryRowsRow) api.RunSummary {
	run := row.Run
	summary := api.RunSummary{
		ID:                 run.ID,
		Revision:           run.Revision,
		AssignmentID:       run.AssignmentID,
		SiteID:             run.SiteID,
		SiteName:           row.SiteName,
		SiteTimeZone:       row.SiteTimeZone,
		TemplateID:         run.TemplateID,
		TemplateVersionID:  run.TemplateVersionID,
		TemplateName:       row.TemplateName,
		Category:           api.Category(run.Category),
		PerformerID:        run.PerformerID,
		PerformerName:      row.PerformerName,
		DueAt:              row.DueAt,
		StartedAt:          run.StartedAt,
		CompletedAt:        run.CompletedAt,
		ReceivedAt:         row.GeneratedAt,
		SubmissionID:       run.SubmissionID,
		StepCount:          row.StepCount - run.HiddenStepCount,
		AnsweredCount:      run.AnsweredCount,
		NonConformityCount: run.NonConformityCount,
		ScoreTenths:        run.ScoreTenths,
		Verdict:            (*api.Verdict)(run.Verdict),
		Flags:              database.MapRows(run.Flags, func(flag string) api.RunFlag { return api.RunFlag(flag) }),
	}
	if row.Digest != nil {
		summary.Digest = new(hex.EncodeToString(row.Digest))
	}
	return summary
}

// ToAPIAnswer returns row as the API describes an answer.
func ToAPIAnswer(row database.ListAuthoredAnswersRow) api.Answer {
	return api.Answer{
		ID:         row.Answer.ID,
		StepID:     row.Answer.StepID,
		Value:      row.Answer.Value,
		Na:         row.Answer.Na,
		Note:       row.Answer.Note,
		AnsweredAt: row.Answer.AnsweredAt,
		AuthorID:   row.Answer.AuthorID,
		AuthorName: row.AuthorName,
	}
}

func toAPICorrection(row database.ListAuthoredCorrectionsRow) api.Correction {
	return api.Correction{
		ID:         row.ID,
		StepID:     row.StepID,
		Value:      row.Value,
		Na:         row.Na,
		Reason:     row.Reason,
		AuthorName: row.AuthorName,
		CreatedAt:  row.CreatedAt,
	}
}
