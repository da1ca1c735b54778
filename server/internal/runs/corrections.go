package runs

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
	"roundmark/server/internal/scoring"
	"roundmark/server/internal/templates"
)

// CreateCorrection records a new value for one step of a completed run, beside the original.
func (h Handler) CreateCorrection(
	ctx context.Context, request api.CreateCorrectionRequestObject,
) (api.CreateCorrectionResponseObject, error) {
	member, err := access.RequireMember(ctx, access.ManagerRoles)
	if err != nil {
		return nil, err
	}
	input := *request.Body
	input.Reason = strings.TrimSpace(input.Reason)

	var run api.Run
	err = auditlog.RunTransaction(ctx, h.Pool, member.ToActor(), h.Clock.Now(),
		func(tx *auditlog.Transaction) error {
			run, err = correctRun(ctx, tx, member, request.ID, input)
			return err
		})
	if err != nil {
		return nil, err
	}
	return api.CreateCorrection201JSONResponse(run), nil
}

func correctRun(
	ctx context.Context, tx *auditlog.Transaction, member access.Member, runID uuid.UUID, input api.CorrectionInput,
) (api.Run, error) {
	if err := tx.LockRunID(ctx, runID); err != nil {
		return api.Run{}, fmt.Errorf("lock run %s: %w", runID, err)
	}
	run, err := loadRun(ctx, tx.Queries, member, runID)
	if err != nil {
		return run, err
	}
	if slices.ContainsFunc(run.Corrections, func(stored api.Correction) bool { return stored.ID == input.ID }) {
		return run, nil
	}
	version, err := templates.LoadVersion(ctx, tx.Queries, run.Summary.TemplateVersionID)
	if err != nil {
		return run, err
	}
	if err := validateCorrection(run, version, input); err != nil {
		return run, err
	}
	if err := insertCorrection(ctx, tx, run, input); err != nil {
		return run, err
	}
	return loadRun(ctx, tx.Queries, member, runID)
}

func validateCorrection(run api.Run, version *templates.Version, input api.CorrectionInput) error {
	if run.Summary.CompletedAt == nil {
		return apperror.NewConflictError("run_not_completed", "run %s is not completed", run.Summary.ID)
	}
	step, err := findStep(version, input.StepID)
	if err != nil {
		return err
	}
	response := scoring.Response{Value: input.Value, NA: input.Na}
	if step.Required && response.IsEmpty() {
		return apperror.NewFieldError("value", "answer_invalid", "value of required step %s is empty", step.ID)
	}
	if response == getCurrentResponse(run, step.ID) {
		return apperror.NewFieldError("value", "correction_unchanged", "step %s already has this value", step.ID)
	}
	return validateResponse(step, response)
}

// getCurrentResponse returns the step's newest correction or, without one, its original answer.
func getCurrentResponse(run api.Run, stepID uuid.UUID) scoring.Response {
	for _, correction := range slices.Backward(run.Corrections) {
		if correction.StepID == stepID {
			return scoring.Response{Value: correction.Value, NA: correction.Na}
		}
	}
	for _, answer := range run.Answers {
		if answer.StepID == stepID {
			return scoring.Response{Value: answer.Value, NA: answer.Na}
		}
	}
	return scoring.Response{}
}

func insertCorrection(ctx context.Context, tx *auditlog.Transaction, run api.Run, input api.CorrectionInput) error {
	runID := run.Summary.ID
	err := tx.InsertCorrection(ctx, database.InsertCorrectionParams{
		ID: input.ID, OrgID: tx.OrgID, RunID: runID, StepID: input.StepID,
		Value: input.Value, Na: input.Na, Reason: input.Reason, AuthorID: *tx.MemberID, Now: tx.Now,
	})
	if database.IsUniqueViolation(err, "corrections_pkey") {
		return apperror.NewConflictError("correction_id_taken", "correction %s belongs to another run", input.ID)
	}
	if err != nil {
		return fmt.Errorf("insert correction %s: %w", input.ID, err)
	}
	if err := tx.IncrementRunRevision(ctx, runID); err != nil {
		return fmt.Errorf("increment revision of run %s: %w", runID, err)
	}
	previous := getCurrentResponse(run, input.StepID)
	diff := auditlog.Diff{"stepId": {To: input.StepID}, "reason": {To: input.Reason}}
	addField(diff, "value", previous.Value, input.Value)
	addField(diff, "na", previous.NA, input.Na)
	tx.RecordChange(auditlog.Entry{
		SiteID:    run.Summary.SiteID,
		Entity:    auditlog.EntityAnswer,
		EntityID:  input.ID,
		SubjectID: runID,
		Action:    auditlog.ActionCorrected,
		Diff:      diff,
	})
	return nil
}
