package evidence

import (
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/database"
	"roundmark/server/internal/media"
)

// Photo is the record of a photo or signature.
type Photo struct {
	ID              uuid.UUID  `json:"id"`
	StepID          *uuid.UUID `json:"stepId,omitempty"`
	CommentID       *uuid.UUID `json:"commentId,omitempty"`
	AuthorID        uuid.UUID  `json:"authorId"`
	Source          string     `json:"source"`
	SHA256          string     `json:"sha256"`
	TakenAt         time.Time  `json:"takenAt"`
	DeletedAt       *time.Time `json:"deletedAt,omitempty"`
	AfterCompletion bool       `json:"afterCompletion,omitempty"`
	// Path locates the file in an archive. It is empty for a deleted photo and one not yet uploaded.
	Path string `json:"path,omitempty"`
	// StorageKey locates the file in the media store.
	StorageKey string `json:"-"`
}

func toPhoto(row database.Photo) Photo {
	photo := Photo{
		ID: row.ID, StepID: row.StepID, CommentID: row.CommentID, AuthorID: row.AuthorID, Source: row.Source,
		SHA256: row.Sha256, TakenAt: row.TakenAt, DeletedAt: row.DeletedAt, AfterCompletion: row.AfterCompletion,
	}
	if row.UploadedAt != nil && row.DeletedAt == nil {
		extension := ".jpg"
		if getText(row.ContentType) == "image/png" {
			extension = ".png"
		}
		photo.Path, photo.StorageKey = "photos/"+row.ID.String()+extension, media.GetPhotoKey(row)
	}
	return photo
}
