// Package evidence defines the records, CSV tables and archive layout that exports write and
// verification reads. docs/exports.md describes them. An archive must verify in every later
// release, so a change to a record or a table needs a new FormatVersion.
package evidence

import (
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/auditlog"
)

// FormatVersion is the version of the archives that this release writes.
const FormatVersion = 1

// The paths of an archive's top-level files, apart from the CSV tables.
const (
	ManifestPath         = "manifest.json"
	ReadmePath           = "README.txt"
	TemplateVersionsPath = "template-versions.jsonl"
	// MissingPhotosPath exists only if the media store lacks the file of an uploaded photo.
	MissingPhotosPath = "missing-photos.txt"
)

// The names of the files in each site's directory.
const (
	RunsFileName     = "runs.jsonl"
	IssuesFileName   = "issues.jsonl"
	AuditLogFileName = "audit-log.jsonl"
)

// GetSitePath returns the path of a file in a site's directory.
func GetSitePath(siteID uuid.UUID, fileName string) string {
	return "sites/" + siteID.String() + "/" + fileName
}

// Manifest describes an archive and lists every other file in it.
type Manifest struct {
	FormatVersion    int            `json:"formatVersion"`
	OrganisationID   uuid.UUID      `json:"organisationId"`
	OrganisationName string         `json:"organisationName"`
	ExportedAt       time.Time      `json:"exportedAt"`
	ExportedBy       string         `json:"exportedBy"`
	From             string         `json:"from"`
	To               string         `json:"to"`
	TemplateIDs      []uuid.UUID    `json:"templateIds,omitempty"`
	Sites            []ManifestSite `json:"sites"`
	Files            []ManifestFile `json:"files"`
}

// Site is an exported site.
type Site struct {
	ID       uuid.UUID `json:"id"`
	Name     string    `json:"name"`
	Code     string    `json:"code"`
	TimeZone string    `json:"timeZone"`
}

// ManifestSite is a site with the head that its chain had before the site's records were read.
type ManifestSite struct {
	Site
	ChainHead auditlog.Head `json:"chainHead"`
}

// ManifestFile is the hash of one file in an archive.
type ManifestFile struct {
	Path   string `json:"path"`
	SHA256 string `json:"sha256"`
}

// LogEntry is the JSON form of database.AuditLog, to and from which it converts.
type LogEntry struct {
	OrgID      uuid.UUID  `json:"organisationId"`
	ChainID    uuid.UUID  `json:"chainId"`
	Sequence   int64      `json:"sequence"`
	Entity     string     `json:"entity"`
	EntityID   uuid.UUID  `json:"entityId"`
	SubjectID  uuid.UUID  `json:"subjectId"`
	Action     string     `json:"action"`
	ActorID    *uuid.UUID `json:"actorId,omitempty"`
	OccurredAt time.Time  `json:"occurredAt"`
	ReceivedAt time.Time  `json:"receivedAt"`
	Diff       string     `json:"diff"`
	Hash       []byte     `json:"hashBase64"`
}
