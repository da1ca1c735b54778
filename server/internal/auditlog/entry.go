// Package auditlog appends every audited change to a SHA-256 hash chain: one chain per site, and
// one per organisation for changes without a site.
package auditlog

import (
	"crypto/sha256"
	"encoding/hex"
	"reflect"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/database"
)

// Entity names the type of the changed record.
type Entity string

// The audited entities.
const (
	EntityOrganisation Entity = "organisation"
	EntitySite         Entity = "site"
	EntityMember       Entity = "member"
	EntityInvite       Entity = "invite"
	EntityTemplate     Entity = "template"
	EntitySchedule     Entity = "schedule"
	EntityAssignment   Entity = "assignment"
	EntityRun          Entity = "run"
	EntityAnswer       Entity = "answer"
	EntityPhoto        Entity = "photo"
	EntityIssue        Entity = "issue"
	EntityComment      Entity = "comment"
)

// Action names what happened to the record.
type Action string

// Actions on any entity.
const (
	ActionCreated Action = "created"
	ActionUpdated Action = "updated"
	ActionDeleted Action = "deleted"
)

// Actions on templates, assignments, runs, answers and photos.
const (
	ActionPublished  Action = "published"
	ActionCancelled  Action = "cancelled"
	ActionReassigned Action = "reassigned"
	ActionOverdue    Action = "overdue"
	ActionCompleted  Action = "completed"
	ActionCorrected  Action = "corrected"
	// ActionSuperseded records an answer edit that lost to one with a later answeredAt.
	ActionSuperseded Action = "superseded"
	// ActionAfterCompletion records an edit, photo or submission for an already completed run.
	ActionAfterCompletion Action = "after_completion"
	// ActionUploaded records that a photo's bytes reached the media store.
	ActionUploaded Action = "uploaded"
)

// Entry describes one change.
type Entry struct {
	// SiteID selects the chain. The zero value selects the organisation's chain.
	SiteID   uuid.UUID
	Entity   Entity
	EntityID uuid.UUID
	// SubjectID is the record whose change log shows the entry. It defaults to EntityID.
	SubjectID uuid.UUID
	Action    Action
	// OccurredAt is when the change was made on a phone. It defaults to the transaction's time.
	OccurredAt time.Time
	Diff       Diff
}

// Diff maps API field names to their changes.
type Diff map[string]Change

// Change holds a field's old and new value. From is nil for a new record.
type Change struct {
	From any `json:"from,omitempty"`
	To   any `json:"to,omitempty"`
}

// AddChange records the field unless from and to are equal.
func (d Diff) AddChange(field string, from, to any) {
	if !reflect.DeepEqual(from, to) {
		d[field] = Change{From: from, To: to}
	}
}

// CalculateHash returns the hash that links row to the entry before it. It covers every other
// column of the row.
func CalculateHash(previousHash []byte, row database.AuditLog) []byte {
	actorID := ""
	if row.ActorID != nil {
		actorID = row.ActorID.String()
	}
	hash := sha256.Sum256([]byte(strings.Join([]string{
		hex.EncodeToString(previousHash), row.OrgID.String(), row.ChainID.String(), strconv.FormatInt(row.Sequence, 10),
		row.Entity, row.EntityID.String(), row.SubjectID.String(), row.Action, actorID,
		strconv.FormatInt(row.OccurredAt.UnixMicro(), 10), strconv.FormatInt(row.ReceivedAt.UnixMicro(), 10), row.Diff,
	}, "\n")))
	return hash[:]
}
