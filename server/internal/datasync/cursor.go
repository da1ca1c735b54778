package datasync

import (
	"crypto/sha256"
	"encoding/base64"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/goccy/go-json"

	"roundmark/server/internal/api"
)

const (
	digestByteCount = 12
	digestSeparator = "."
)

// WorkingSet holds everything that a member's phone keeps for use offline. Each collection must be
// non-nil and in a stable order, since its digest covers its JSON.
type WorkingSet struct {
	Profile          api.Profile
	Sites            []api.Site
	Templates        []api.PublishedTemplate
	Assignments      []api.Assignment
	Runs             []api.RunSummary
	Issues           []api.Issue
	PreviousFailures []api.PreviousFailure
	TrainingReads    []api.TrainingRead
	Notifications    []api.Notification
}

// BuildPullResult returns the collections whose digest differs from the one in the cursor since.
// A cursor holds digests and not a timestamp or sequence, which would skip the rows of transactions
// that commit out of order, and go wrong after an access change or a restored backup.
func (w WorkingSet) BuildPullResult(since *string, now time.Time) (api.PullResult, error) {
	cursor := &cursorBuilder{}
	if since != nil {
		cursor.previousDigests = strings.Split(*since, digestSeparator)
	}
	result := api.PullResult{
		ServerTime:       now,
		Profile:          selectIfChanged(cursor, w.Profile),
		Sites:            selectIfChanged(cursor, w.Sites),
		Templates:        selectIfChanged(cursor, w.Templates),
		Assignments:      selectIfChanged(cursor, w.Assignments),
		Runs:             selectIfChanged(cursor, w.Runs),
		Issues:           selectIfChanged(cursor, w.Issues),
		PreviousFailures: selectIfChanged(cursor, w.PreviousFailures),
		TrainingReads:    selectIfChanged(cursor, w.TrainingReads),
		Notifications:    selectIfChanged(cursor, w.Notifications),
	}
	result.Cursor = strings.Join(cursor.digests, digestSeparator)
	return result, cursor.err
}

// cursorBuilder collects one digest per collection. A digest's index identifies its collection.
type cursorBuilder struct {
	previousDigests []string
	digests         []string
	err             error
}

// selectIfChanged appends the digest of collection to cursor, and returns nil if it is unchanged.
func selectIfChanged[Collection any](cursor *cursorBuilder, collection Collection) *Collection {
	index := len(cursor.digests)
	hash := sha256.New()
	if err := json.NewEncoder(hash).Encode(collection); err != nil {
		cursor.err = errors.Join(cursor.err, fmt.Errorf("encode %T: %w", collection, err))
	}
	digest := base64.RawURLEncoding.EncodeToString(hash.Sum(nil)[:digestByteCount])
	cursor.digests = append(cursor.digests, digest)
	if index < len(cursor.previousDigests) && cursor.previousDigests[index] == digest {
		return nil
	}
	return &collection
}
