package evidence

import (
	"context"
	"encoding/hex"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/scoring"
	"roundmark/server/internal/templates"
)

// Run is a run with the records that belong to it.
type Run struct {
	ID uuid.UUID `json:"id"`
	// LogSequence is the sequence of the site's newest log entry at the time the run was read.
	LogSequence        int64      `json:"logSequence"`
	TemplateVersionID  uuid.UUID  `json:"templateVersionId"`
	PerformerID        uuid.UUID  `json:"performerId"`
	PerformerName      string     `json:"performerName"`
	DueAt              *time.Time `json:"dueAt,omitempty"`
	StartedAt          time.Time  `json:"startedAt"`
	CompletedAt        *time.Time `json:"completedAt,omitempty"`
	ReceivedAt         *time.Time `json:"receivedAt,omitempty"`
	NonConformityCount int        `json:"nonConformityCount"`
	ScoreTenths        *int       `json:"scoreTenths,omitempty"`
	Verdict            *string    `json:"verdict,omitempty"`
	Digest             string     `json:"digest"`
	Flags              []string   `json:"flags,omitempty"`
	// Answers includes those of hidden steps, because the digest covers them.
	Answers     []Answer     `json:"answers,omitempty"`
	Corrections []Correction `json:"corrections,omitempty"`
	Photos      []Photo      `json:"photos,omitempty"`

	Version *api.TemplateVersion `json:"-"`
}

// Answer is the current edit of one step.
type Answer struct {
	ID     uuid.UUID `json:"id"`
	StepID uuid.UUID `json:"stepId"`
	scoring.Response
	Note       string    `json:"note"`
	AnsweredAt time.Time `json:"answeredAt"`
	AuthorID   uuid.UUID `json:"authorId"`
	AuthorName string    `json:"authorName"`
}

// Correction is a manager's new value for one step of a completed run.
type Correction struct {
	ID     uuid.UUID `json:"id"`
	StepID uuid.UUID `json:"stepId"`
	scoring.Response
	Reason     string    `json:"reason"`
	CreatedAt  time.Time `json:"createdAt"`
	AuthorID   uuid.UUID `json:"authorId"`
	AuthorName string    `json:"authorName"`
}

// Evaluate scores the run's answers after applying corrections, which are oldest first.
func (r *Run) Evaluate(corrections []Correction) scoring.Evaluation {
	responses := make(map[uuid.UUID]scoring.Response, len(r.Answers))
	for _, answer := range r.Answers {
		responses[answer.StepID] = answer.Response
	}
	for _, correction := range corrections {
		responses[correction.StepID] = correction.Response
	}
	return scoring.EvaluateRun(r.Version.Content, responses)
}

// LoadRuns returns whole runs, oldest first. queries must read one snapshot.
func LoadRuns(ctx context.Context, queries *database.Queries, runIDs []uuid.UUID) ([]*Run, error) {
	runs, runsByID, err := loadRunRows(ctx, queries, runIDs)
	if err != nil {
		return nil, err
	}
	photos, err := queries.ListEvidenceRunPhotos(ctx, runIDs)
	if err != nil {
		return nil, fmt.Errorf("list photos of %d runs: %w", len(runIDs), err)
	}
	for _, photo := range photos {
		run := runsByID[*photo.RunID]
		run.Photos = append(run.Photos, toPhoto(photo))
	}
	return runs, attachAnswers(ctx, queries, runsByID, runIDs)
}

// LoadRunResults returns what RunsTable needs: no photos, and answers only for a corrected run.
func LoadRunResults(ctx context.Context, queries *database.Queries, runIDs []uuid.UUID) ([]*Run, error) {
	runs, runsByID, err := loadRunRows(ctx, queries, runIDs)
	if err != nil {
		return nil, err
	}
	var correctedRunIDs []uuid.UUID
	for _, run := range runs {
		if len(run.Corrections) > 0 {
			correctedRunIDs = append(correctedRunIDs, run.ID)
		}
	}
	return runs, attachAnswers(ctx, queries, runsByID, correctedRunIDs)
}

// loadRunRows returns runs with their template versions and corrections, in order and by ID.
func loadRunRows(
	ctx context.Context, queries *database.Queries, runIDs []uuid.UUID,
) ([]*Run, map[uuid.UUID]*Run, error) {
	rows, err := queries.ListEvidenceRuns(ctx, runIDs)
	if err != nil {
		return nil, nil, fmt.Errorf("list %d runs: %w", len(runIDs), err)
	}
	runs := database.MapRows(rows, toRun)
	runsByID := make(map[uuid.UUID]*Run, len(runs))
	for _, run := range runs {
		version, err := templates.LoadVersion(ctx, queries, run.TemplateVersionID)
		if err != nil {
			return nil, nil, err
		}
		run.Version, runsByID[run.ID] = &version.TemplateVersion, run
	}
	corrections, err := queries.ListEvidenceCorrections(ctx, runIDs)
	if err != nil {
		return nil, nil, fmt.Errorf("list corrections of %d runs: %w", len(runIDs), err)
	}
	for _, row := range corrections {
		run := runsByID[row.RunID]
		run.Corrections = append(run.Corrections, Correction{
			ID: row.ID, StepID: row.StepID, Response: scoring.Response{Value: row.Value, NA: row.Na},
			Reason: row.Reason, CreatedAt: row.CreatedAt, AuthorID: row.AuthorID, AuthorName: row.AuthorName,
		})
	}
	return runs, runsByID, nil
}

func attachAnswers(
	ctx context.Context, queries *database.Queries, runsByID map[uuid.UUID]*Run, runIDs []uuid.UUID,
) error {
	authorNames := map[uuid.UUID]string{}
	err := queries.VisitEvidenceAnswers(ctx, runIDs, func(row database.ListEvidenceAnswersRow) {
		run := runsByID[row.RunID]
		if run.Answers == nil {
			run.Answers = make([]Answer, 0, templates.CountSteps(run.Version.Content))
		}
		run.Answers = append(run.Answers, Answer{
			ID: row.ID, StepID: row.StepID, Response: scoring.Response{Value: row.Value, NA: row.Na},
			Note: row.Note, AnsweredAt: row.AnsweredAt, AuthorID: row.AuthorID,
		})
		authorNames[row.AuthorID] = ""
	})
	if err != nil {
		return fmt.Errorf("list answers of %d runs: %w", len(runIDs), err)
	}
	// Names are read once per author, since a join would repeat them in every row.
	authors, err := queries.ListEvidenceAuthorNames(ctx, slices.Collect(maps.Keys(authorNames)))
	if err != nil {
		return fmt.Errorf("list names of %d authors: %w", len(authorNames), err)
	}
	for _, author := range authors {
		authorNames[author.ID] = author.Name
	}
	for _, run := range runsByID {
		for index := range run.Answers {
			run.Answers[index].AuthorName = authorNames[run.Answers[index].AuthorID]
		}
	}
	return nil
}

func toRun(row database.ListEvidenceRunsRow) *Run {
	return &Run{
		ID:                 row.Run.ID,
		LogSequence:        row.LogSequence,
		TemplateVersionID:  row.Run.TemplateVersionID,
		PerformerID:        row.Run.PerformerID,
		PerformerName:      row.PerformerName,
		DueAt:              row.DueAt,
		StartedAt:          row.Run.StartedAt,
		CompletedAt:        row.Run.CompletedAt,
		ReceivedAt:         row.ReceivedAt,
		NonConformityCount: row.Run.NonConformityCount,
		ScoreTenths:        row.Run.ScoreTenths,
		Verdict:            row.Run.Verdict,
		Digest:             hex.EncodeToString(row.Digest),
		Flags:              row.Run.Flags,
	}
}
