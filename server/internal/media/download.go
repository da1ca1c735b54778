package media

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"gocloud.dev/blob"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/database"
)

// storedFile is an uploaded photo or training file.
type storedFile struct {
	key         string
	contentType string
	sha256      string
}

// GetMedia serves a file to a member who can access the record that owns it.
func (h Handler) GetMedia(ctx context.Context, request api.GetMediaRequestObject) (api.GetMediaResponseObject, error) {
	member, err := access.RequireMember(ctx, access.AllRoles)
	if err != nil {
		return nil, err
	}
	queries := database.New(h.Pool)
	file, err := findPhotoFile(ctx, queries, member, request.ID)
	if errors.Is(err, pgx.ErrNoRows) {
		file, err = findTrainingFile(ctx, queries, member, request.ID)
	}
	if err != nil {
		return nil, err
	}
	content, err := OpenObject(ctx, h.MediaBucket, file.key)
	if err != nil {
		return nil, err
	}
	return &fileResponse{file: file, content: content}, nil
}

func findPhotoFile(
	ctx context.Context, queries *database.Queries, member access.Member, photoID uuid.UUID,
) (storedFile, error) {
	photo, err := queries.GetPhotoRecord(ctx, photoID)
	if err != nil {
		return storedFile{}, fmt.Errorf("get photo %s: %w", photoID, err)
	}
	if err := member.CheckSite(photo.OrgID, photo.SiteID); err != nil {
		return storedFile{}, err
	}
	if photo.UploadedAt == nil || photo.DeletedAt != nil {
		return storedFile{}, apperror.NewNotFoundError("not_found", "photo %s is deleted or not uploaded", photoID)
	}
	return storedFile{key: GetPhotoKey(photo), contentType: *photo.ContentType, sha256: photo.Sha256}, nil
}

func findTrainingFile(
	ctx context.Context, queries *database.Queries, member access.Member, fileID uuid.UUID,
) (storedFile, error) {
	file, err := queries.GetTrainingFile(ctx, fileID)
	if err != nil {
		return storedFile{}, fmt.Errorf("get training file %s: %w", fileID, err)
	}
	if err := member.CheckOrganisation(file.OrgID); err != nil {
		return storedFile{}, err
	}
	return storedFile{
		key: getTrainingKey(file.OrgID, file.ObjectID), contentType: file.ContentType, sha256: file.Sha256,
	}, nil
}

type fileResponse struct {
	file    storedFile
	content *blob.Reader
	// request is set by AttachRequest.
	request *http.Request
}

// AttachRequest is a strict middleware that gives GetMedia's response the *http.Request, which
// http.ServeContent needs and the generated interface does not pass.
func AttachRequest(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(ctx context.Context, w http.ResponseWriter, r *http.Request, request any) (any, error) {
		response, err := next(ctx, w, r, request)
		if file, ok := response.(*fileResponse); ok {
			file.request = r
		}
		return response, err
	}
}

func (r *fileResponse) VisitGetMediaResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", r.file.contentType)
	w.Header().Set("X-Content-Type-Options", "nosniff")
	w.Header().Set("ETag", strconv.Quote(r.file.sha256))
	// With no-cache a phone that several members share revalidates, which checks access again.
	w.Header().Set("Cache-Control", "private, no-cache")
	http.ServeContent(w, r.request, "", time.Time{}, r.content)
	return r.content.Close()
}
