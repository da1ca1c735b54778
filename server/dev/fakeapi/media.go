package fakeapi

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"io"
	"mime/multipart"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/media"
)

// UploadMedia checks a photo's bytes against its record, marks it uploaded and discards the bytes.
func (h *handler) UploadMedia(
	ctx context.Context, request api.UploadMediaRequestObject,
) (api.UploadMediaResponseObject, error) {
	member, err := access.RequireMember(ctx, access.FieldRoles)
	if err != nil {
		return nil, err
	}
	photoID, content, err := readUpload(request.Body)
	if err != nil {
		return nil, apperror.NewValidationError("multipart_invalid", "%v", err)
	}
	photo, err := h.photos.getRow(photoID, "photo_record_missing")
	switch {
	case err != nil:
		return nil, err
	case photo.AuthorID != member.ID:
		return nil, apperror.NewForbiddenError("photo_author_required", "photo %s has another author", photoID)
	case photo.Sha256 != fmt.Sprintf("%x", sha256.Sum256(content)):
		return nil, apperror.NewValidationError("photo_mismatch", "file differs from the record of photo %s", photoID)
	}
	if photo.UploadedAt == nil && photo.RunID != nil {
		h.runs[*photo.RunID].Revision++
	}
	photo.UploadedAt = new(h.clock.Now())
	h.photos[photoID] = photo
	return api.UploadMedia200JSONResponse{RemoteURL: *media.ToAPIPhoto(photo).RemoteURL}, nil
}

func readUpload(reader *multipart.Reader) (photoID uuid.UUID, content []byte, err error) {
	fields := map[string][]byte{}
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			photoID, err = uuid.ParseBytes(fields["id"])
			return photoID, fields["file"], err
		}
		if err != nil {
			return uuid.Nil, nil, err
		}
		if fields[part.FormName()], err = io.ReadAll(part); err != nil {
			return uuid.Nil, nil, err
		}
	}
}
