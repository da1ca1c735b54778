package runs

import (
	"maps"
	"slices"
	"strings"

	"github.com/google/uuid"

	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/database"
)

// MaxStepPhotoCount limits the photos of one author on one step.
const MaxStepPhotoCount = 10

// mergedPhotos describes a run's photo records after a push.
type mergedPhotos struct {
	all     []database.Photo
	changed []database.Photo
	// The maps are keyed by step ID.
	isStepChanged map[uuid.UUID]bool
	hasStepPhoto  map[uuid.UUID]bool
}

func (m mergedPhotos) hasEvidence(answer database.Answer) bool {
	return strings.TrimSpace(answer.Note) != "" || m.hasStepPhoto[answer.StepID]
}

// mergePhotos adds the pushed records to the stored ones. Only its author can delete a photo, and
// only before completion.
func (p *Push) mergePhotos() (mergedPhotos, error) {
	if err := p.validatePhotos(); err != nil {
		return mergedPhotos{}, err
	}
	photosByID := make(map[uuid.UUID]database.Photo, len(p.StoredPhotos))
	for _, photo := range p.StoredPhotos {
		photosByID[photo.ID] = photo
	}
	merged := mergedPhotos{isStepChanged: map[uuid.UUID]bool{}, hasStepPhoto: map[uuid.UUID]bool{}}
	for _, input := range p.Input.Photos {
		photo, isStored := photosByID[input.ID]
		if !isStored {
			photo = p.buildPhoto(input)
		}
		canDelete := !isStored || photo.DeletedAt == nil && photo.AuthorID == p.Member.ID && !p.isCompleted()
		isDeleted := input.DeletedAt != nil && canDelete
		if isDeleted {
			photo.DeletedAt = new(p.Clock.CorrectTime(*input.DeletedAt))
		}
		if isDeleted || !isStored {
			photosByID[photo.ID] = photo
			merged.changed = append(merged.changed, photo)
			merged.isStepChanged[*photo.StepID] = true
		}
	}
	merged.all = slices.Collect(maps.Values(photosByID))
	for _, photo := range merged.all {
		if IsReportPhoto(photo) {
			merged.hasStepPhoto[*photo.StepID] = true
		}
	}
	return merged, p.checkPhotoLimit(merged)
}

func (p *Push) buildPhoto(input api.PhotoInput) database.Photo {
	return database.Photo{
		ID:              input.ID,
		OrgID:           p.Member.OrgID,
		SiteID:          p.Site.ID,
		RunID:           &p.Input.ID,
		StepID:          input.StepID,
		AuthorID:        p.Member.ID,
		Source:          string(input.Source),
		Width:           input.Width,
		Height:          input.Height,
		ByteSize:        input.ByteSize,
		Sha256:          input.Sha256,
		AfterCompletion: p.isCompleted(),
		TakenAt:         p.Clock.CorrectTime(input.TakenAt),
	}
}

func toPhotoInput(photo database.Photo) api.PhotoInput {
	return api.PhotoInput{
		ID:        photo.ID,
		StepID:    photo.StepID,
		Source:    api.PhotoSource(photo.Source),
		Width:     photo.Width,
		Height:    photo.Height,
		ByteSize:  photo.ByteSize,
		Sha256:    photo.Sha256,
		TakenAt:   photo.TakenAt,
		DeletedAt: photo.DeletedAt,
	}
}

// checkPhotoLimit counts the member's photos as their phone does: a photo that the push deletes
// does not count, even if the run's completion keeps it. Signatures are counted separately.
func (p *Push) checkPhotoLimit(merged mergedPhotos) error {
	type groupKey struct {
		stepID      uuid.UUID
		isSignature bool
	}
	isDeletedByPush := map[uuid.UUID]bool{}
	for _, input := range p.Input.Photos {
		isDeletedByPush[input.ID] = input.DeletedAt != nil
	}
	photoCounts := map[groupKey]int{}
	for _, photo := range merged.all {
		if photo.AuthorID != p.Member.ID || photo.DeletedAt != nil || isDeletedByPush[photo.ID] {
			continue
		}
		key := groupKey{stepID: *photo.StepID, isSignature: photo.Source == string(api.PhotoSourceSignature)}
		photoCounts[key]++
		if photoCounts[key] > MaxStepPhotoCount && merged.isStepChanged[key.stepID] {
			return apperror.NewValidationError("photo_limit_exceeded",
				"photo count of step %s exceeds maximum %d per author", key.stepID, MaxStepPhotoCount)
		}
	}
	return nil
}
