package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"

	"github.com/jackc/pgx/v5"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/database"
	"roundmark/server/internal/ids"
)

// UploadMedia streams a photo or a training file to the media store.
func (h Handler) UploadMedia(
	ctx context.Context, request api.UploadMediaRequestObject,
) (api.UploadMediaResponseObject, error) {
	member, err := access.RequireMember(ctx, access.AllRoles)
	if err != nil {
		return nil, err
	}
	form, err := readUploadForm(request.Body)
	if err != nil {
		return nil, err
	}
	switch form.purpose {
	case api.MediaPurposePhoto:
		if err := h.storePhoto(ctx, member, form); err != nil {
			// A client that is still sending sees a reset connection in place of the problem code.
			_, discardErr := form.copyFile(io.Discard, maxImageBytes)
			return nil, errors.Join(err, discardErr)
		}
	case api.MediaPurposeTraining:
		if err := h.storeTrainingFile(ctx, form); err != nil {
			return nil, err
		}
	default:
		return nil, apperror.NewFieldError("purpose", "field_invalid", "purpose %q is not photo or training", form.purpose)
	}
	return api.UploadMedia200JSONResponse{RemoteURL: buildRemoteURL(form.id)}, nil
}

// storePhoto does not check the site: an author who has since left it still uploads their photos.
func (h Handler) storePhoto(ctx context.Context, member access.Member, form uploadForm) error {
	photo, err := database.New(h.Pool).GetPhotoRecord(ctx, form.id)
	if errors.Is(err, pgx.ErrNoRows) {
		return apperror.NewNotFoundError("photo_record_missing", "photo %s has no record; push it first", form.id)
	}
	if err != nil {
		return fmt.Errorf("get photo %s: %w", form.id, err)
	}
	if err := member.CheckOrganisation(photo.OrgID); err != nil {
		return err
	}
	if photo.AuthorID != member.ID {
		return apperror.NewForbiddenError("photo_author_required", "photo %s has another author", photo.ID)
	}

	copyPhoto := func(destination io.Writer) error { return copyMatchingPhoto(destination, form, photo) }
	if photo.UploadedAt != nil {
		return copyPhoto(io.Discard)
	}
	// Only bytes with the record's hash are committed, so concurrent uploads write the same object.
	if err := writeObject(ctx, h.MediaBucket, GetPhotoKey(photo), form.contentType, copyPhoto); err != nil {
		return err
	}
	return auditlog.RunTransaction(ctx, h.Pool, member.ToActor(), h.Clock.Now(), func(tx *auditlog.Transaction) error {
		return markPhotoUploaded(ctx, tx, photo, form.contentType)
	})
}

// copyMatchingPhoto copies the form's file, and fails unless it is the image that photo describes.
func copyMatchingPhoto(destination io.Writer, form uploadForm, photo database.Photo) error {
	received, err := form.copyFile(destination, photo.ByteSize)
	if err != nil {
		return err
	}
	if received != (checksum{byteSize: photo.ByteSize, sha256: photo.Sha256}) {
		return apperror.NewValidationError("photo_mismatch",
			"file does not have the record's byteSize %d and sha256 %s", photo.ByteSize, photo.Sha256)
	}
	_, err = form.getMaxBytes(photoSizeLimits)
	return err
}

func markPhotoUploaded(ctx context.Context, tx *auditlog.Transaction, photo database.Photo, contentType string) error {
	// A push locks the run before its photos. The same order here prevents a deadlock.
	if photo.RunID != nil {
		if err := tx.IncrementRunRevision(ctx, *photo.RunID); err != nil {
			return fmt.Errorf("increment revision of run %s: %w", photo.RunID, err)
		}
	}
	rowCount, err := tx.MarkPhotoUploaded(ctx, database.MarkPhotoUploadedParams{
		ID: photo.ID, ContentType: contentType, Now: tx.Now,
	})
	if err != nil {
		return fmt.Errorf("mark photo %s uploaded: %w", photo.ID, err)
	}
	// Without this entry a removed file could be passed off as one that was never uploaded.
	if rowCount > 0 {
		recordPhotoChange(tx, photo, auditlog.ActionUploaded, tx.Now)
	}
	return nil
}

func (h Handler) storeTrainingFile(ctx context.Context, form uploadForm) error {
	member, err := access.RequireMember(ctx, access.ManagerRoles)
	if err != nil {
		return err
	}
	objectID := ids.New()
	key := getTrainingKey(member.OrgID, objectID)
	received, err := h.writeTrainingObject(ctx, key, form)
	if err != nil {
		return err
	}

	stored, err := database.New(h.Pool).UpsertTrainingFile(ctx, database.UpsertTrainingFileParams{
		ID: form.id, OrgID: member.OrgID, ObjectID: objectID, ContentType: form.contentType,
		ByteSize: received.byteSize, Sha256: received.sha256, UploadedBy: member.ID, Now: h.Clock.Now(),
	})
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return fmt.Errorf("store training file %s: %w", form.id, err)
	}
	if stored.ObjectID == objectID {
		return nil
	}
	// The ID was taken, by an earlier attempt with the same file or by another file.
	if err := h.MediaBucket.Delete(ctx, key); err != nil {
		return wrapStoreError(err)
	}
	if stored.OrgID != member.OrgID || stored.Sha256 != received.sha256 {
		return apperror.NewConflictError("media_id_taken", "id %s already holds another file", form.id)
	}
	return nil
}

func (h Handler) writeTrainingObject(ctx context.Context, key string, form uploadForm) (checksum, error) {
	maxBytes, err := form.getMaxBytes(trainingSizeLimits)
	if err != nil {
		return checksum{}, err
	}
	var received checksum
	err = writeObject(ctx, h.MediaBucket, key, form.contentType, func(destination io.Writer) error {
		received, err = form.copyFile(destination, maxBytes)
		if received.byteSize > maxBytes {
			return apperror.New(http.StatusRequestEntityTooLarge, "media_too_large",
				"file of type %s exceeds maximum %d MB", form.contentType, maxBytes>>20)
		}
		return err
	})
	return received, err
}
