package media

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
)

// PhotoOwner is the record that photos belong to: a run, or an issue with an optional comment.
type PhotoOwner struct {
	SiteID    uuid.UUID
	RunID     *uuid.UUID
	IssueID   *uuid.UUID
	CommentID *uuid.UUID
	// AfterCompletion is true when the run was completed before this transaction.
	AfterCompletion bool
}

// StorePhotoRecords stores the photos that owner does not have yet, with the transaction's actor as
// their author, and reports whether it changed anything. A stored photo is deleted only by its
// author, and only from a run that is not completed. The caller checks access to owner, that each
// stepId is in the run's template, and the number of photos.
func StorePhotoRecords(
	ctx context.Context, tx *auditlog.Transaction, owner PhotoOwner, inputs []api.PhotoInput,
) (bool, error) {
	if len(inputs) == 0 {
		return false, nil
	}
	insertedCount, err := insertPhotoRecords(ctx, tx, owner, inputs)
	if err != nil {
		return false, err
	}
	if insertedCount == len(inputs) {
		return true, nil
	}
	if err := checkPhotoOwnership(ctx, tx, owner, inputs); err != nil {
		return false, err
	}
	if owner.RunID == nil || owner.AfterCompletion {
		return insertedCount > 0, nil
	}
	deletedCount, err := deletePhotoRecords(ctx, tx, inputs)
	return insertedCount+deletedCount > 0, err
}

// ToAPIPhoto returns photo as the API describes it.
func ToAPIPhoto(photo database.Photo) api.Photo {
	result := api.Photo{
		ID:       photo.ID,
		StepID:   photo.StepID,
		AuthorID: photo.AuthorID,
		Source:   api.PhotoSource(photo.Source),
		Width:    photo.Width,
		Height:   photo.Height,
		TakenAt:  photo.TakenAt,
	}
	if photo.UploadedAt != nil {
		result.RemoteURL = new(buildRemoteURL(photo.ID))
	}
	return result
}

// insertPhotoRecords also stores a photo that arrives already deleted, so that a delayed earlier
// push cannot add it afterwards.
func insertPhotoRecords(
	ctx context.Context, tx *auditlog.Transaction, owner PhotoOwner, inputs []api.PhotoInput,
) (int, error) {
	params := database.InsertPhotoRecordsParams{
		OrgID: tx.OrgID, AuthorID: *tx.MemberID, SiteID: owner.SiteID, AfterCompletion: owner.AfterCompletion,
		RunID: owner.RunID, IssueID: owner.IssueID, CommentID: owner.CommentID,
	}
	for _, input := range inputs {
		stepID := getValueOrZero(input.StepID)
		if (stepID != uuid.Nil) != (owner.RunID != nil) {
			return 0, apperror.NewValidationError("photo_step_invalid",
				"photo %s: stepId is required for a run and not allowed for an issue", input.ID)
		}
		params.Ids = append(params.Ids, input.ID)
		params.StepIds = append(params.StepIds, stepID)
		params.Sources = append(params.Sources, string(input.Source))
		params.Widths = append(params.Widths, input.Width)
		params.Heights = append(params.Heights, input.Height)
		params.ByteSizes = append(params.ByteSizes, input.ByteSize)
		params.Hashes = append(params.Hashes, input.Sha256)
		params.TakenAts = append(params.TakenAts, clampTime(input.TakenAt, tx.Now))
		params.DeletedAts = append(params.DeletedAts, clampTime(getValueOrZero(input.DeletedAt), tx.Now))
	}
	photos, err := tx.InsertPhotoRecords(ctx, params)
	if err != nil {
		return 0, fmt.Errorf("insert %d photo records: %w", len(inputs), err)
	}
	action := auditlog.ActionCreated
	if owner.AfterCompletion {
		action = auditlog.ActionAfterCompletion
	}
	for _, photo := range photos {
		recordPhotoChange(tx, photo, action, photo.TakenAt)
		if photo.DeletedAt != nil {
			recordPhotoChange(tx, photo, auditlog.ActionDeleted, *photo.DeletedAt)
		}
	}
	return len(photos), nil
}

// checkPhotoOwnership refuses an input whose ID is stored for anything but owner and the same step.
func checkPhotoOwnership(
	ctx context.Context, tx *auditlog.Transaction, owner PhotoOwner, inputs []api.PhotoInput,
) error {
	photoIDs := database.MapRows(inputs, func(input api.PhotoInput) uuid.UUID { return input.ID })
	photos, err := tx.ListPhotoRecordsByID(ctx, photoIDs)
	if err != nil {
		return fmt.Errorf("list %d photo records: %w", len(photoIDs), err)
	}
	photosByID := make(map[uuid.UUID]database.Photo, len(photos))
	for _, photo := range photos {
		photosByID[photo.ID] = photo
	}
	for _, input := range inputs {
		photo := photosByID[input.ID]
		isOwned := photo.OrgID == tx.OrgID &&
			isSameID(photo.RunID, owner.RunID) && isSameID(photo.StepID, input.StepID) &&
			isSameID(photo.IssueID, owner.IssueID) && isSameID(photo.CommentID, owner.CommentID)
		if !isOwned {
			return apperror.NewForbiddenError("photo_id_taken", "photo %s belongs to another record", input.ID)
		}
	}
	return nil
}

func deletePhotoRecords(ctx context.Context, tx *auditlog.Transaction, inputs []api.PhotoInput) (int, error) {
	params := database.MarkPhotoRecordsDeletedParams{AuthorID: *tx.MemberID}
	for _, input := range inputs {
		if input.DeletedAt != nil {
			params.Ids = append(params.Ids, input.ID)
			params.DeletedAts = append(params.DeletedAts, clampTime(*input.DeletedAt, tx.Now))
		}
	}
	if len(params.Ids) == 0 {
		return 0, nil
	}
	photos, err := tx.MarkPhotoRecordsDeleted(ctx, params)
	if err != nil {
		return 0, fmt.Errorf("delete %d photo records: %w", len(params.Ids), err)
	}
	for _, photo := range photos {
		recordPhotoChange(tx, photo, auditlog.ActionDeleted, *photo.DeletedAt)
	}
	return len(photos), nil
}

func recordPhotoChange(tx *auditlog.Transaction, photo database.Photo, action auditlog.Action, occurredAt time.Time) {
	entry := auditlog.Entry{
		SiteID:     photo.SiteID,
		Entity:     auditlog.EntityPhoto,
		EntityID:   photo.ID,
		Action:     action,
		OccurredAt: occurredAt,
		Diff:       auditlog.Diff{"sha256": {To: photo.Sha256}, "source": {To: photo.Source}},
	}
	if photo.RunID != nil {
		entry.SubjectID = *photo.RunID
		entry.Diff["stepId"] = auditlog.Change{To: photo.StepID}
	} else {
		entry.SubjectID = *photo.IssueID
	}
	if photo.CommentID != nil {
		entry.Diff["commentId"] = auditlog.Change{To: photo.CommentID}
	}
	tx.RecordChange(entry)
}

func clampTime(instant, now time.Time) time.Time {
	if instant.After(now) {
		return now
	}
	return instant
}

func isSameID(first, second *uuid.UUID) bool {
	return getValueOrZero(first) == getValueOrZero(second)
}

func getValueOrZero[Value any](pointer *Value) Value {
	if pointer == nil {
		var zero Value
		return zero
	}
	return *pointer
}
