package seed

import (
	"bytes"
	"crypto/sha256"
	"fmt"
	"sync"
	"time"

	"github.com/fogleman/gg"
	"github.com/google/uuid"

	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/ids"
)

// photo is a photo's record with its PNG file.
type photo struct {
	record  api.PhotoInput
	content []byte
}

// renderer returns a picture as a photo that has no ID or time yet.
type renderer func() (photo, error)

// newRenderer returns a renderer that draws its picture once.
func newRenderer(source api.PhotoSource, width, height int, draw func(canvas)) renderer {
	return sync.OnceValues(func() (photo, error) {
		picture := canvas{gg.NewContext(width, height)}
		draw(picture)
		var content bytes.Buffer
		if err := picture.EncodePNG(&content); err != nil {
			return photo{}, fmt.Errorf("encode picture: %w", err)
		}
		return photo{content: content.Bytes(), record: api.PhotoInput{
			Source: source, Width: width, Height: height,
			ByteSize: content.Len(), Sha256: fmt.Sprintf("%x", sha256.Sum256(content.Bytes())),
		}}, nil
	})
}

// takePhotos returns one new photo, or none if render is nil. stepID is nil for an issue's photo.
func takePhotos(render renderer, stepID *uuid.UUID, takenAt time.Time) ([]photo, error) {
	if render == nil {
		return nil, nil
	}
	taken, err := render()
	taken.record.ID, taken.record.StepID, taken.record.TakenAt = ids.New(), stepID, takenAt
	return []photo{taken}, err
}

func listPhotoRecords(photos []photo) []api.PhotoInput {
	return database.MapRows(photos, func(photo photo) api.PhotoInput { return photo.record })
}
